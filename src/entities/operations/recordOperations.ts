import {z} from 'zod';
import type {ReceiptIssuer} from '../Delivery';
import {idSchema} from '../fields';

export const recordOperationSchemas = {
    confirmReceiptStatement: z.object({}),
    getReceiptIssuer: z.object({orgId: idSchema}),
};

export interface RecordOperationResults {
    confirmReceiptStatement: null;
    getReceiptIssuer: ReceiptIssuer;
}
