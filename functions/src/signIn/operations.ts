import type {OperationHandlers} from '../core/defineOperation';

export const signInHandlers = {} satisfies Partial<OperationHandlers>;
