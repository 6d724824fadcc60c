import type {MapCoordinate} from './MapAdapter';

export interface DialedNumber {
    e164: string;
    extension?: string | null;
}

/** The adapter builds and encodes each URL. Each function rejects when no installed app handles its URL. */
export interface LinkAdapter {
    openDialer(phoneNumber: DialedNumber): Promise<void>;
    /** Opens the device's map app at a coordinate or a typed address. */
    openMaps(destination: MapCoordinate | string): Promise<void>;
    /** Opens the app's page in the system settings, where the user can grant a denied permission. */
    openAppSettings(): Promise<void>;
}
