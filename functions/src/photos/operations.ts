import type {OperationHandlers} from '../core/defineOperation';

export const photoHandlers = {} satisfies Partial<OperationHandlers>;
