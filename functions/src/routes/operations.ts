import type {OperationHandlers} from '../core/defineOperation';

export const routeHandlers = {} satisfies Partial<OperationHandlers>;
