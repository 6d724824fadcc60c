import type {Coordinates} from '../entities/Address';
import type {PermissionAdapter} from './PermissionAdapter';

export interface DevicePosition extends Coordinates {
    /** Kilometers rather than meters when the user grants only an approximate location. */
    accuracyMeters: number;
}

/** Foreground location only. */
export interface LocationAdapter extends PermissionAdapter {
    /**
     * Rejects without the permission, with location services off, or after 15 s without a fix. Android first offers to
     * turn location services on, unless `isSilent` is set.
     */
    getCurrentPosition(options?: {isSilent: boolean}): Promise<DevicePosition>;
}
