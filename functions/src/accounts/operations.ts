import type {OperationHandlers} from '../core/defineOperation';
import {checkAccountDeletion} from './checkAccountDeletion';
import {joinOrganization} from './joinOrganization';
import {registerDonor} from './registerDonor';
import {registerOrganization} from './registerOrganization';
import {registerPushToken} from './registerPushToken';
import {updateProfile} from './updateProfile';

export const accountHandlers = {
    checkAccountDeletion,
    joinOrganization,
    registerDonor,
    registerOrganization,
    registerPushToken,
    updateProfile,
} satisfies Partial<OperationHandlers>;
