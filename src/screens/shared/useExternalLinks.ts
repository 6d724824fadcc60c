import {useToast} from '../../components/useToast';
import {formatPhoneNumber} from '../../domain/parsePhoneNumber';
import type {AddressInput} from '../../entities/Address';
import type {PhoneNumber} from '../../entities/PhoneNumber';
import {useAdapters} from '../../hooks/useAdapters';

/** Opens the dialer or the map app, and says so when the device has none. */
export function useExternalLinks() {
    const {links} = useAdapters();
    const showToast = useToast();

    function callPhone(phone: PhoneNumber) {
        links
            .openDialer(phone)
            .catch(() =>
                showToast(`This device can’t call. The number is ${formatPhoneNumber(phone)}.`, {tone: 'error'}),
            );
    }

    function openMaps(address: Omit<AddressInput, 'instructions'>) {
        links.openMaps(address).catch(() => showToast('No map app was found on this device.', {tone: 'error'}));
    }

    return {callPhone, openMaps};
}
