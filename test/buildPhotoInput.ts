import type {PhotoInput} from '../src/entities/Photo';

export function buildJpegSegment(marker: number, payload: Buffer | string | number[]): Buffer {
    const body = Buffer.from(payload as Buffer);
    const length = body.length + 2;
    return Buffer.concat([Buffer.from([0xff, marker, length >> 8, length & 0xff]), body]);
}

/** A decodable JPEG of one gray pixel, with `extraSegments` after its start marker. */
export function buildJpeg(...extraSegments: Buffer[]): Buffer {
    const singleCodeTable = [1, ...new Array<number>(15).fill(0), 0];
    return Buffer.concat([
        Buffer.from([0xff, 0xd8]),
        ...extraSegments,
        buildJpegSegment(0xdb, [0, ...new Array<number>(64).fill(1)]),
        buildJpegSegment(0xc0, [8, 0, 1, 0, 1, 1, 1, 0x11, 0]),
        buildJpegSegment(0xc4, [0x00, ...singleCodeTable]),
        buildJpegSegment(0xc4, [0x10, ...singleCodeTable]),
        buildJpegSegment(0xda, [1, 1, 0, 0, 63, 0]),
        Buffer.from([0x3f, 0xff, 0xd9]),
    ]);
}

export function buildPhotoInput(jpeg = buildJpeg()): PhotoInput {
    return {imageBase64: jpeg.toString('base64'), thumbnailBase64: jpeg.toString('base64')};
}
