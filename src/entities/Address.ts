import {z} from 'zod';
import {buildTextSchema} from './fields';
import {LIMITS} from './limits';

export const coordinatesSchema = z.object({
    lat: z.number().min(-90).max(90),
    lng: z.number().min(-180).max(180),
});
export type Coordinates = z.infer<typeof coordinatesSchema>;

export const addressInputSchema = z.object(
    {
        ...coordinatesSchema.shape,
        text: buildTextSchema(LIMITS.addressLength).min(1, 'Enter the address.'),
        /** True when the user placed the pin or it came from the device; false for a postal code or town centroid. */
        isExact: z.boolean(),
        instructions: buildTextSchema(LIMITS.instructionsLength),
    },
    'Add an address.',
);
export type AddressInput = z.infer<typeof addressInputSchema>;

/** The server derives `town` and `timeZone` from the coordinates. */
export interface Address extends AddressInput {
    town: string;
    timeZone: string;
}

export interface GeocodeCandidate extends Coordinates {
    label: string;
    town: string;
}
