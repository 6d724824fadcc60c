import {useState} from 'react';
import type {DevicePosition} from '../../adapters/LocationAdapter';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {useAdapters} from '../../hooks/useAdapters';
import {useIsMounted} from '../../hooks/useIsMounted';

export function CurrentLocationButton({onPosition}: {onPosition: (position: DevicePosition) => void}) {
    const {location, links} = useAdapters();
    const [status, setStatus] = useState<'idle' | 'pending' | 'denied' | 'unavailable'>('idle');
    const isMounted = useIsMounted();

    async function requestPosition() {
        setStatus('pending');
        try {
            if ((await location.requestPermission()) !== 'granted') {
                setStatus('denied');
                return;
            }
            const position = await location.getCurrentPosition();
            setStatus('idle');
            // A fix can take 15 s, and must not replace an address that the user has found in the meantime.
            if (isMounted()) {
                onPosition(position);
            }
        } catch {
            setStatus('unavailable');
        }
    }

    return (
        <>
            <Button
                label="Use my current location"
                icon="crosshairs-gps"
                variant="tonal"
                isLoading={status === 'pending'}
                onPress={() => void requestPosition()}
            />
            {status === 'denied' && (
                <Notice
                    tone="neutral"
                    icon="map-marker-off-outline"
                    message="Location is off for Gleanway. You can still enter the address yourself."
                    action={{label: 'Open Settings', onPress: () => void links.openAppSettings()}}
                />
            )}
            {status === 'unavailable' && (
                <Notice
                    tone="warning"
                    message="We couldn’t find your location. Try again, or enter the address yourself."
                />
            )}
        </>
    );
}
