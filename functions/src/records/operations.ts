import type {OperationHandlers} from '../core/defineOperation';

export const recordHandlers = {} satisfies Partial<OperationHandlers>;
