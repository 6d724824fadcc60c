import type {OperationHandlers} from '../core/defineOperation';
import {confirmReceiptStatement} from './confirmReceiptStatement';
import {getReceiptIssuer} from './getReceiptIssuer';

export const recordHandlers = {confirmReceiptStatement, getReceiptIssuer} satisfies Partial<OperationHandlers>;
