import {StyleSheet} from 'react-native';
import {CategoryMarker} from '../../components/CategoryMarker';
import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import {RowGroup} from '../../components/RowGroup';
import {useAdapters} from '../../hooks/useAdapters';
import {radius} from '../../styles/tokens';
import {useExternalLinks} from '../shared/useExternalLinks';
import type {DonationDetail} from './useDonationDetail';

export function PickupLocation({detail}: {detail: DonationDetail}) {
    const {donation, contact, relation, status, nextStop} = detail;
    const {MapView} = useAdapters().map;
    const {openMaps} = useExternalLinks();
    const {lat, lng} = contact?.address ?? donation;
    const addressText = contact?.address.text ?? donation.pickupAddress;
    const isApproximate = !contact && donation.donorType === 'home' && status === 'open';
    const marker = {
        id: 'pickup',
        coordinate: {lat, lng},
        accessibilityLabel: 'Pickup',
        content: <CategoryMarker category={donation.category} />,
    };

    return (
        <>
            <MapView
                accessibilityLabel="Map of the pickup"
                markers={[marker]}
                isInteractive={false}
                style={styles.map}
            />
            <RowGroup>
                <ListRow
                    icon={donation.donorType === 'home' ? 'home' : 'map-marker'}
                    title={addressText || 'Address removed'}
                    subtitle={
                        isApproximate ? 'A home. You get the address once you claim it.' : contact?.address.instructions
                    }
                    trailing={
                        contact &&
                        relation !== 'donor' && (
                            <IconButton
                                icon="navigation"
                                accessibilityLabel="Open the pickup in maps"
                                onPress={() => openMaps(contact.address)}
                            />
                        )
                    }
                />
                {nextStop?.kind === 'dropoff' && (
                    <ListRow
                        icon="home-heart"
                        title={`Dropoff: ${nextStop.address.text}`}
                        subtitle={nextStop.address.instructions}
                        trailing={
                            <IconButton
                                icon="navigation"
                                accessibilityLabel="Open the dropoff in maps"
                                onPress={() => openMaps(nextStop.address)}
                            />
                        }
                    />
                )}
            </RowGroup>
        </>
    );
}

const styles = StyleSheet.create({map: {height: 140, borderRadius: radius.card}});
