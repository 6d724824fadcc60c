import {byteLength} from 'base64-js';
import {ImageManipulator, type ImageRef, SaveFormat} from 'expo-image-manipulator';

import {LIMITS} from '../entities/limits';

export interface CompressedPhoto {
    imageBase64: string;
    thumbnailBase64: string;
}

interface EncodingTarget {
    longEdgePixels: number;
    maxBytes: number;
}

const IMAGE_TARGET: EncodingTarget = {longEdgePixels: 1280, maxBytes: LIMITS.photoBytes};
const THUMBNAIL_TARGET: EncodingTarget = {longEdgePixels: 320, maxBytes: LIMITS.thumbnailBytes};

/** Tried in order. Quality drops before size does, and the last step fits even an image of pure noise. */
const ENCODING_STEPS = [
    {scale: 1, quality: 0.7},
    {scale: 1, quality: 0.5},
    {scale: 0.75, quality: 0.5},
    {scale: 0.5, quality: 0.45},
    {scale: 0.3, quality: 0.4},
];

async function renderImage(source: string | ImageRef, width?: number): Promise<ImageRef> {
    const context = ImageManipulator.manipulate(source);
    try {
        return await (width === undefined ? context : context.resize({width})).renderAsync();
    } finally {
        context.release();
    }
}

async function encodeJpeg(original: ImageRef, {longEdgePixels, maxBytes}: EncodingTarget): Promise<string> {
    const fitScale = Math.min(1, longEdgePixels / Math.max(original.width, original.height));
    for (const {scale, quality} of ENCODING_STEPS) {
        const image = await renderImage(original, Math.ceil(original.width * fitScale * scale));
        const {base64} = await image
            .saveAsync({format: SaveFormat.JPEG, compress: quality, base64: true})
            .finally(() => image.release());
        if (base64 && byteLength(base64) <= maxBytes) {
            return base64;
        }
    }
    throw new Error(`No JPEG encoding fits: width=${original.width} height=${original.height} maxBytes=${maxBytes}`);
}

/** The JPEGs are encoded from decoded pixels, so they carry none of the original's metadata, such as its location. */
export async function compressPhoto(uri: string): Promise<CompressedPhoto> {
    const original = await renderImage(uri);
    try {
        return {
            imageBase64: await encodeJpeg(original, IMAGE_TARGET),
            thumbnailBase64: await encodeJpeg(original, THUMBNAIL_TARGET),
        };
    } finally {
        original.release();
    }
}
