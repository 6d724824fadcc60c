import {z} from 'zod';
import {buildOptionalSchema} from './fields';

export const e164Schema = z.string().regex(/^\+[1-9]\d{6,14}$/, 'Enter a phone number with its area code.');

export const phoneNumberSchema = z.object({
    e164: e164Schema,
    extension: buildOptionalSchema(z.string().regex(/^\d{1,20}$/, 'An extension has only digits.')),
});
export type PhoneNumber = z.infer<typeof phoneNumberSchema>;
