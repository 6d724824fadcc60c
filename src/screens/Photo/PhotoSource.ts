/** A stored photo, or an image on the device. */
export type PhotoSource = {photoId: string} | {uri: string};

export function getPhotoId(photo: PhotoSource): string | null {
    return 'photoId' in photo ? photo.photoId : null;
}
