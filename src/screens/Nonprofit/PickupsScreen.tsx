import {FlatList} from 'react-native';
import {Button} from '../../components/Button';
import {Screen} from '../../components/Screen';
import {useNow} from '../../hooks/useNow';
import {useNavigation} from '../../navigation/useNavigation';
import {screenStyles} from '../../styles/screenStyles';
import {ConnectionBanner} from '../shared/ConnectionBanner';
import {OlderDeliveriesFooter} from './pickups/OlderDeliveriesFooter';
import {PickupRow} from './pickups/PickupRow';
import {PickupsEmptyState} from './pickups/PickupsEmptyState';
import {PickupsHeader} from './pickups/PickupsHeader';
import {SelectionFooter} from './pickups/SelectionFooter';
import {usePickups} from './pickups/usePickups';
import {useSelection} from './pickups/useSelection';

export function PickupsScreen() {
    const now = useNow();
    const {open} = useNavigation();
    const pickups = usePickups();
    const {tab, delivered, isSearching} = pickups;
    const donations = pickups.donationsByTab[tab] ?? [];
    const selection = useSelection(pickups.claimedDonations, tab);
    const {isActive: isSelecting, selectedIds} = selection;
    const hasOlderDeliveries = tab === 'delivered' && delivered.hasMore;

    const selectionButton = isSelecting ? (
        <Button
            label="Cancel"
            accessibilityLabel="Cancel selection"
            variant="text"
            isCompact
            onPress={selection.stop}
        />
    ) : (
        selection.isAvailable && (
            <Button
                label="Select"
                accessibilityLabel="Select several"
                variant="text"
                isCompact
                onPress={selection.start}
            />
        )
    );
    const footer = isSelecting && (
        <SelectionFooter
            selectedCount={selectedIds.length}
            onAssign={() => open('Nonprofit/AssignDriver', {donationIds: selectedIds, onAssigned: selection.stop})}
        />
    );

    return (
        <Screen banner={<ConnectionBanner />} footer={footer}>
            <FlatList
                data={donations}
                keyExtractor={donation => donation.id}
                renderItem={({item}) => (
                    <PickupRow
                        donation={item}
                        now={now}
                        isSelected={isSelecting ? selectedIds.includes(item.id) : undefined}
                        onToggle={selection.isSupported ? selection.toggleId : undefined}
                    />
                )}
                // A search shortens the list, so loading at its end would page through the whole history.
                onEndReached={hasOlderDeliveries && !isSearching ? delivered.loadMore : undefined}
                initialNumToRender={6}
                windowSize={7}
                automaticallyAdjustKeyboardInsets
                keyboardDismissMode="on-drag"
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={screenStyles.content}
                ListHeaderComponent={<PickupsHeader pickups={pickups} now={now} selectionButton={selectionButton} />}
                ListEmptyComponent={<PickupsEmptyState pickups={pickups} />}
                ListFooterComponent={hasOlderDeliveries ? <OlderDeliveriesFooter pickups={pickups} /> : null}
            />
        </Screen>
    );
}
