import type {OperationHandlers} from '../core/defineOperation';
import {checkAccountDeletion} from './checkAccountDeletion';
import {joinOrganization} from './joinOrganization';
import {registerDonor} from './registerDonor';
import {registerOrganization} from './registerOrganization';
import {registerPushToken} from './registerPushToken';

export const accountHandlers = {
    checkAccountDeletion,
    joinOrganization,
    registerDonor,
    registerOrganization,
    registerPushToken,
} satisfies Partial<OperationHandlers>;
