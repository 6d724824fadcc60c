import type {OperationHandlers} from '../core/defineOperation';
import {joinOrganization} from './joinOrganization';
import {registerDonor} from './registerDonor';
import {registerOrganization} from './registerOrganization';

export const accountHandlers = {
    registerDonor,
    registerOrganization,
    joinOrganization,
} satisfies Partial<OperationHandlers>;
