import type {OperationHandlers} from '../core/defineOperation';

export const seriesHandlers = {} satisfies Partial<OperationHandlers>;
