import {Notice} from '../../components/Notice';
import type {Pin} from './addressForm';

export function PinNotice({pin}: {pin: Pin | null}) {
    if (!pin) {
        return (
            <Notice
                tone="warning"
                title="We couldn’t find that address"
                message="Tap the map to place a pin, or add the town and postal code."
            />
        );
    }
    return pin.isExact ? (
        <Notice tone="success" title="The pin is set" message="Tap the map to adjust it." />
    ) : (
        <Notice icon="gesture-tap" title="The pin is approximate" message="Tap the map to move it to the entrance." />
    );
}
