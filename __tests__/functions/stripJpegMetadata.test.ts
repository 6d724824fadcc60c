import {stripJpegMetadata} from '../../functions/src/photos/stripJpegMetadata';
import {buildJpeg, buildJpegSegment} from '../../test/buildPhotoInput';

const END_MARKER = Buffer.from([0xff, 0xd9]);
const exifSegment = buildJpegSegment(0xe1, 'Exif\0\0GPS');

function appendToScan(...parts) {
    return Buffer.concat([buildJpeg().subarray(0, -END_MARKER.length), ...parts, END_MARKER]);
}

test.each([
    ['an EXIF segment', buildJpeg(exifSegment)],
    ['an EXIF segment after fill bytes', buildJpeg(Buffer.from([0xff, 0xff]), exifSegment)],
    ['an EXIF segment that embeds a thumbnail', buildJpeg(buildJpegSegment(0xe1, buildJpeg()))],
    ['an IPTC segment', buildJpeg(buildJpegSegment(0xed, 'Photoshop 3.0\0'))],
    ['a multi-picture segment', buildJpeg(buildJpegSegment(0xe2, 'MPF\0'))],
    ['a comment', buildJpeg(buildJpegSegment(0xfe, '12 Orchard Lane'))],
    ['a segment after the scan', appendToScan(exifSegment)],
    ['a second image', Buffer.concat([buildJpeg(), buildJpeg(exifSegment)])],
])('removes %s', (_description, jpeg) => {
    expect(stripJpegMetadata(jpeg)).toEqual(buildJpeg());
});

test.each([
    ['the JFIF header', buildJpeg(buildJpegSegment(0xe0, 'JFIF\0\x01\x01'))],
    ['a color profile', buildJpeg(buildJpegSegment(0xe2, 'ICC_PROFILE\0\x01\x01'))],
    ['stuffed bytes and restart markers', appendToScan(Buffer.from([0xff, 0x00, 0x12, 0xff, 0xd0, 0x34]))],
    ['a second scan', appendToScan(buildJpegSegment(0xda, [1, 1, 0, 0, 63, 0]), Buffer.from([0x3f]))],
])('keeps %s', (_description, jpeg) => {
    expect(stripJpegMetadata(jpeg)).toEqual(jpeg);
});

test('returns null for every truncation of a JPEG', () => {
    const jpeg = buildJpeg(exifSegment);

    const results = Array.from(jpeg, (_byte, length) => stripJpegMetadata(jpeg.subarray(0, length)));

    expect(new Set(results)).toEqual(new Set([null]));
});

test('returns null for a JPEG without image data', () => {
    expect(stripJpegMetadata(Buffer.from([0xff, 0xd8, 0xff, 0xd9]))).toBeNull();
});
