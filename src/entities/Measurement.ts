import {z} from 'zod';
import {LIMITS} from './limits';

/** What a driver or staff member recorded about a load, in metric units. Null means "not recorded". */
export const measurementSchema = z.object({
    /** In the donation's unit. */
    quantity: z
        .number('Enter an amount.')
        .positive('Enter an amount above 0.')
        .max(LIMITS.quantity, 'That amount is too large.')
        .nullable(),
    weightKg: z
        .number('Enter a weight.')
        .positive('Enter a weight above 0.')
        .max(LIMITS.weightKg, 'That weight is too large.')
        .nullable(),
    temperatureC: z
        .number('Enter a temperature.')
        .min(LIMITS.minTemperatureC, 'That temperature is too low.')
        .max(LIMITS.maxTemperatureC, 'That temperature is too high.')
        .nullable(),
});
export type Measurement = z.infer<typeof measurementSchema>;
