import {CountTabs} from '../../../components/CountTabs';
import {STATUS_LABELS} from '../../../domain/labels';
import {PICKUP_TABS, type Pickups, type PickupTab} from './usePickups';

export function PickupTabs({pickups}: {pickups: Pickups}) {
    function getCount(tab: PickupTab) {
        const count = pickups.donationsByTab[tab]?.length;
        // Only the loaded pages are counted, because an exact total would cost reads in proportion to the history.
        const isLowerBound = tab === 'delivered' && pickups.delivered.hasMore;
        return count !== undefined && isLowerBound ? `${count}+` : count;
    }

    return (
        <CountTabs
            accessibilityLabel="Pickup status"
            options={PICKUP_TABS.map(tab => ({value: tab, label: STATUS_LABELS[tab], count: getCount(tab)}))}
            value={pickups.tab}
            onChange={pickups.selectTab}
        />
    );
}
