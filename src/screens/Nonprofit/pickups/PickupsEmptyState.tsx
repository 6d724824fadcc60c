import {EmptyState} from '../../../components/EmptyState';
import {STATUS_LABELS} from '../../../domain/labels';
import type {FoodCategory} from '../../../entities/Donation';
import {useNavigation} from '../../../navigation/useNavigation';
import {QueryPlaceholder} from '../../shared/QueryPlaceholder';
import {PICKUP_TABS, type Pickups, type PickupTab} from './usePickups';

const EMPTY_STATES: Record<PickupTab, {illustration: FoodCategory; title: string; message: string}> = {
    matched: {
        illustration: 'produce',
        title: 'Nothing waiting for a driver',
        message: 'Food you claim stays here until you assign it.',
    },
    assigned: {
        illustration: 'bakery',
        title: 'No pickups assigned',
        message: 'Give a matched donation to a driver and it moves here.',
    },
    picked_up: {
        illustration: 'packaged',
        title: 'Nothing on the road',
        message: 'Food shows up here once a driver has picked it up.',
    },
    delivered: {
        illustration: 'prepared',
        title: 'No deliveries yet',
        message: 'Everything that reaches you is kept here.',
    },
};

export function PickupsEmptyState({pickups}: {pickups: Pickups}) {
    const {tab, donationsByTab, status, isSearching} = pickups;
    const navigation = useNavigation();

    if (!donationsByTab[tab]) {
        return <QueryPlaceholder status={status} />;
    }
    if (isSearching) {
        const tabWithMatches = PICKUP_TABS.find(otherTab => donationsByTab[otherTab]?.length);
        return (
            <EmptyState
                isCompact
                icon="magnify"
                title={`No results in ${STATUS_LABELS[tab]}`}
                message="Search by food, donor, driver or address."
                action={
                    tabWithMatches && {
                        label: `See ${STATUS_LABELS[tabWithMatches]}`,
                        onPress: () => pickups.selectTab(tabWithMatches),
                    }
                }
            />
        );
    }
    const findFood = {label: 'Find food nearby', onPress: () => navigation.selectTab('Nearby')};
    return <EmptyState isCompact {...EMPTY_STATES[tab]} action={tab === 'matched' ? findFood : undefined} />;
}
