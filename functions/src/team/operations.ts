import type {OperationHandlers} from '../core/defineOperation';
import {createInvite} from './createInvite';
import {removeMember} from './removeMember';
import {revokeInvite} from './revokeInvite';
import {setDayOff} from './setDayOff';
import {transferAdminRole} from './transferAdminRole';
import {updateOrganization} from './updateOrganization';

export const teamHandlers = {
    createInvite,
    removeMember,
    revokeInvite,
    setDayOff,
    transferAdminRole,
    updateOrganization,
} satisfies Partial<OperationHandlers>;
