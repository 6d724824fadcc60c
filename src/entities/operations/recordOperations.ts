import {z} from 'zod';

export const recordOperationSchemas = {
    confirmReceiptStatement: z.object({}),
};

export interface RecordOperationResults {
    confirmReceiptStatement: null;
}
