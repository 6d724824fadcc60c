import type {buildMapsUrl, buildPhoneUrl} from '../domain/links';

/** Each function rejects when no installed app handles its URL. */
export interface LinkAdapter {
    openDialer(phoneNumber: Parameters<typeof buildPhoneUrl>[0]): Promise<void>;
    /** Opens the device's map app at the pin if it is exact, and otherwise at the typed address. */
    openMaps(address: Parameters<typeof buildMapsUrl>[0]): Promise<void>;
    /** Opens the app's page in the system settings, where the user can grant a denied permission. */
    openAppSettings(): Promise<void>;
}
