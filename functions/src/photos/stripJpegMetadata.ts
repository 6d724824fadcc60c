const MARKER_PREFIX = 0xff;
const START_OF_IMAGE = 0xd8;
const END_OF_IMAGE = 0xd9;
const START_OF_SCAN = 0xda;
const FIRST_RESTART = 0xd0;
const LAST_RESTART = 0xd7;
const FIRST_APPLICATION = 0xe0;
const LAST_APPLICATION = 0xef;
const COMMENT = 0xfe;

// The application segments that affect how pixels are decoded, by marker. All others may hold a location.
const RETAINED_SEGMENT_IDENTIFIERS: Record<number, string> = {0xe0: 'JFIF\0', 0xe2: 'ICC_PROFILE\0', 0xee: 'Adobe'};

function isMetadataSegment(marker: number, payload: Buffer): boolean {
    const identifier = RETAINED_SEGMENT_IDENTIFIERS[marker];
    if (identifier !== undefined) {
        return payload.toString('latin1', 0, identifier.length) !== identifier;
    }
    return marker === COMMENT || (marker >= FIRST_APPLICATION && marker <= LAST_APPLICATION);
}

/** Entropy-coded data ends at the first FF that is followed by neither a stuffed 00 nor a restart marker. */
function findScanEnd(jpeg: Buffer, startOffset: number): number {
    let offset = jpeg.indexOf(MARKER_PREFIX, startOffset);
    while (offset !== -1 && offset + 1 < jpeg.length) {
        const marker = jpeg.readUInt8(offset + 1);
        if (marker !== 0 && (marker < FIRST_RESTART || marker > LAST_RESTART)) {
            return offset;
        }
        offset = jpeg.indexOf(MARKER_PREFIX, offset + 2);
    }
    return jpeg.length;
}

/**
 * Removes the EXIF, XMP, IPTC and comment segments, and whatever follows the image, such as a second image with its
 * own metadata. Returns null if `jpeg` is truncated or is not a JPEG.
 */
export function stripJpegMetadata(jpeg: Buffer): Buffer | null {
    if (jpeg[0] !== MARKER_PREFIX || jpeg[1] !== START_OF_IMAGE) {
        return null;
    }
    const segments = [jpeg.subarray(0, 2)];
    let hasScan = false;
    let offset = 2;

    while (offset + 2 <= jpeg.length && jpeg[offset] === MARKER_PREFIX) {
        const marker = jpeg.readUInt8(offset + 1);
        if (marker === MARKER_PREFIX) {
            // Any number of FF fill bytes may precede a marker.
            offset += 1;
            continue;
        }
        if (marker === END_OF_IMAGE) {
            return hasScan ? Buffer.concat([...segments, jpeg.subarray(offset, offset + 2)]) : null;
        }
        if (offset + 4 > jpeg.length) {
            return null;
        }

        const payloadEnd = offset + 2 + jpeg.readUInt16BE(offset + 2);
        const segmentEnd = marker === START_OF_SCAN ? findScanEnd(jpeg, payloadEnd) : payloadEnd;
        if (!isMetadataSegment(marker, jpeg.subarray(offset + 4, payloadEnd))) {
            segments.push(jpeg.subarray(offset, segmentEnd));
        }
        hasScan ||= marker === START_OF_SCAN;
        offset = segmentEnd;
    }
    return null;
}
