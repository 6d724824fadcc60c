import type {OperationHandlers} from '../core/defineOperation';
import {createInvite} from './createInvite';
import {revokeInvite} from './revokeInvite';
import {transferAdminRole} from './transferAdminRole';

export const teamHandlers = {createInvite, revokeInvite, transferAdminRole} satisfies Partial<OperationHandlers>;
