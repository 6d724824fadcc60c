import type {OperationHandlers} from '../core/defineOperation';

export const donationHandlers = {} satisfies Partial<OperationHandlers>;
