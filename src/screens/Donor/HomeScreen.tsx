import {FlatList} from 'react-native';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {FloatingButton} from '../../components/FloatingButton';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SectionHeader} from '../../components/SectionHeader';
import {Spinner} from '../../components/Spinner';
import {Stack} from '../../components/Stack';
import type {Donation} from '../../entities/Donation';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useNow} from '../../hooks/useNow';
import {useNavigation} from '../../navigation/useNavigation';
import {screenStyles} from '../../styles/screenStyles';
import {ImpactSummaryCard} from '../Impact/ImpactSummaryCard';
import {ConnectionBanner} from '../shared/ConnectionBanner';
import {QueryPlaceholder} from '../shared/QueryPlaceholder';
import {ActiveSectionHeader} from './home/ActiveSectionHeader';
import {DonorDonationCard} from './home/DonorDonationCard';
import {useDonorDonations} from './home/useDonorDonations';

const PAST_HEADER_ROW = {id: '/past'} as const;

export function HomeScreen() {
    const user = useCurrentUser();
    const now = useNow();
    const {open} = useNavigation();
    const {groups, status, isLoadingMore, loadMore} = useDonorDonations(user.id, now);
    const {active = [], past = []} = groups ?? {};
    const rows: (Donation | typeof PAST_HEADER_ROW)[] =
        past.length > 0 ? [...active, PAST_HEADER_ROW, ...past] : active;
    const isEmpty = groups !== undefined && rows.length === 0;
    const createAction = {label: 'Create', icon: 'plus', onPress: () => open('Donor/DonationForm', {})} as const;

    const header = (
        <Stack>
            <ScreenHeader eyebrow={user.displayName} title="Your donations" />
            <ImpactSummaryCard />
            {rows.length > 0 && <ActiveSectionHeader isEmpty={active.length === 0} />}
        </Stack>
    );
    const emptyState = (
        <EmptyState
            illustration="other"
            title="No donations yet"
            message="Post your surplus food. A local nonprofit claims it, and a driver collects it."
            action={createAction}>
            <Button label="Weekly donations" variant="text" onPress={() => open('Donor/Weekly', {})} />
        </EmptyState>
    );

    return (
        <Screen banner={<ConnectionBanner />} floatingButton={!isEmpty && <FloatingButton {...createAction} />}>
            <FlatList
                data={rows}
                renderItem={({item}) =>
                    'status' in item ? <DonorDonationCard donation={item} now={now} /> : <SectionHeader title="Past" />
                }
                contentContainerStyle={[screenStyles.content, !isEmpty && screenStyles.floatingButtonClearance]}
                ListHeaderComponent={header}
                ListEmptyComponent={isEmpty ? emptyState : <QueryPlaceholder status={status} />}
                ListFooterComponent={isLoadingMore ? <Spinner label="Loading more donations" /> : null}
                onEndReached={loadMore}
            />
        </Screen>
    );
}
