import {LIMITS} from '../entities/limits';

interface Proof {
    note: string;
    hasPhoto: boolean;
    isCameraDenied: boolean;
}

/** Null when the proof suffices: a photo or a note, which has a minimum length when the camera is denied. */
export function describeProofError({note, hasPhoto, isCameraDenied}: Proof): string | null {
    const noteLength = note.trim().length;
    if (hasPhoto || noteLength >= (isCameraDenied ? LIMITS.proofNoteMinLength : 1)) {
        return null;
    }
    return isCameraDenied
        ? `Without a photo, write a note of at least ${LIMITS.proofNoteMinLength} characters.`
        : 'Add a photo or a note.';
}
