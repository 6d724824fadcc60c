import type {Address} from '../entities/Address';
import type {PhoneNumber} from '../entities/PhoneNumber';

/** Each function rejects when no installed app handles its URL. */
export interface LinkAdapter {
    openDialer(phoneNumber: PhoneNumber): Promise<void>;
    /** Opens the device's map app at the pin if it is exact, and otherwise at the typed address. */
    openMaps(address: Pick<Address, 'text' | 'lat' | 'lng' | 'isExact'>): Promise<void>;
    /** Opens the app's page in the system settings, where the user can grant a denied permission. */
    openAppSettings(): Promise<void>;
}
