import type {OperationHandlers} from '../core/defineOperation';
import {createInvite} from './createInvite';

export const teamHandlers = {createInvite} satisfies Partial<OperationHandlers>;
