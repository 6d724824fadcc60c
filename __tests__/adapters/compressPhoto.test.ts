import {ImageManipulator} from 'expo-image-manipulator';

import {LIMITS} from '../../src/entities/limits';
import {compressPhoto} from '../../src/services/compressPhoto';

jest.mock('expo-image-manipulator', () => ({ImageManipulator: {manipulate: jest.fn()}, SaveFormat: {JPEG: 'jpeg'}}));

/** Models an encoder whose output is `bytesPerPixel` times the pixel count times the quality. */
function mockPhoto({width, height, bytesPerPixel}) {
    const savedSizes = [];
    const unreleasedObjects = new Set();

    function trackObject(object) {
        unreleasedObjects.add(object);
        return Object.assign(object, {release: () => unreleasedObjects.delete(object)});
    }

    function createImage(size) {
        async function saveAsync({compress}) {
            savedSizes.push(size);
            const byteCount = Math.ceil(size.width * size.height * bytesPerPixel * compress);
            return {base64: Buffer.alloc(byteCount).toString('base64')};
        }
        return trackObject({...size, saveAsync});
    }

    ImageManipulator.manipulate.mockImplementation(() => {
        let size = {width, height};
        const context = trackObject({
            resize(target) {
                size = {width: target.width, height: Math.round((height * target.width) / width)};
                return context;
            },
            renderAsync: async () => createImage(size),
        });
        return context;
    });
    return {savedSizes, unreleasedObjects};
}

test.each([0.1, 0.6, 2])('fits both limits at %s bytes per pixel', async bytesPerPixel => {
    mockPhoto({width: 3024, height: 4032, bytesPerPixel});

    const {imageBase64, thumbnailBase64} = await compressPhoto('file:///photo.jpg');

    expect(Buffer.byteLength(imageBase64, 'base64')).toBeLessThanOrEqual(LIMITS.photoBytes);
    expect(Buffer.byteLength(thumbnailBase64, 'base64')).toBeLessThanOrEqual(LIMITS.thumbnailBytes);
});

test.each([
    ['reduces a portrait photo by its height', {width: 3024, height: 4032}, {width: 960, height: 1280}],
    ['reduces a landscape photo by its width', {width: 4032, height: 3024}, {width: 1280, height: 960}],
    ['does not enlarge a small photo', {width: 640, height: 480}, {width: 640, height: 480}],
])('%s', async (_description, size, expectedSize) => {
    const {savedSizes} = mockPhoto({...size, bytesPerPixel: 0.1});

    await compressPhoto('file:///photo.jpg');

    expect(savedSizes[0]).toEqual(expectedSize);
});

test('rejects instead of returning an oversized photo', async () => {
    mockPhoto({width: 1280, height: 1280, bytesPerPixel: 8});

    await expect(compressPhoto('file:///photo.jpg')).rejects.toThrow(`maxBytes=${LIMITS.photoBytes}`);
});

test('releases every native bitmap and context', async () => {
    const {unreleasedObjects} = mockPhoto({width: 3024, height: 4032, bytesPerPixel: 2});

    await compressPhoto('file:///photo.jpg');

    expect(unreleasedObjects.size).toBe(0);
});
