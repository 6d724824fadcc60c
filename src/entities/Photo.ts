import {z} from 'zod';
import type {EpochMs} from './fields';
import {LIMITS} from './limits';

// The base64 encoding of the JPEG signature FF D8 FF.
const JPEG_BASE64_PREFIX = '/9j/';

function buildJpegSchema(maxBytes: number) {
    return z
        .string()
        .max(Math.ceil(maxBytes / 3) * 4, {error: 'That photo is too large.', abort: true})
        .startsWith(JPEG_BASE64_PREFIX, 'Only JPEG photos can be added.')
        .regex(/^[A-Za-z0-9+/]+={0,2}$/, 'That photo could not be read.');
}

export const photoInputSchema = z.object({
    imageBase64: buildJpegSchema(LIMITS.photoBytes),
    thumbnailBase64: buildJpegSchema(LIMITS.thumbnailBytes),
});
export type PhotoInput = z.infer<typeof photoInputSchema>;

/** `photos/{id}` and `thumbnails/{id}`: the two sizes of one photo share the id and every field but `base64`. */
export interface Photo {
    id: string;
    kind: 'donation' | 'proof';
    ownerId: string;
    /** The donation that shows a donor's photo. Null for a proof, and until the donation is saved. */
    donationId: string | null;
    /** For a proof: the organization that produced it, and the donors whose donations it covers. */
    orgId: string | null;
    donorIds: string[];
    base64: string;
    createdAt: EpochMs;
}
