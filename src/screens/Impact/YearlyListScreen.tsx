import {memo, useMemo, useState} from 'react';
import {FlatList} from 'react-native';
import {Avatar} from '../../components/Avatar';
import {EmptyState} from '../../components/EmptyState';
import {EntryAnimation} from '../../components/EntryAnimation';
import {ListRow} from '../../components/ListRow';
import {RowGroup} from '../../components/RowGroup';
import {Screen} from '../../components/Screen';
import {Tabs} from '../../components/Tabs';
import {formatImpact} from '../../domain/records/formatImpact';
import {sumCounters} from '../../domain/records/impactCounters';
import {getPartnerName, sortByPartnerName} from '../../domain/records/parties';
import {getYear, listRecordYears} from '../../domain/records/recordDates';
import type {YearlyTotals} from '../../entities/ImpactTotals';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import {useOrganization} from '../../hooks/useOrganization';
import {useToday} from '../../hooks/useToday';
import {useNavigation} from '../../navigation/useNavigation';
import {buildYearlyTotalsQuery} from '../../services/queries/recordQueries';
import {screenStyles} from '../../styles/screenStyles';
import {ConnectionBanner} from '../shared/ConnectionBanner';
import {QueryPlaceholder} from '../shared/QueryPlaceholder';

const PartnerRow = memo(function PartnerRow({totals}: {totals: YearlyTotals}) {
    const {role, preferences} = useCurrentUser();
    const {open} = useNavigation();
    const {orgId, donorReference, year, counters} = totals;
    const name = getPartnerName(totals, role);

    return (
        <RowGroup>
            <ListRow
                leading={<Avatar name={name} />}
                title={name}
                subtitle={formatImpact(sumCounters([counters]), preferences.unitSystem)}
                onPress={() => open('Impact/YearlySummary', {orgId, donorReference, year})}
            />
        </RowGroup>
    );
});

export function YearlyListScreen() {
    const user = useCurrentUser();
    const {item: organization} = useOrganization();
    const today = useToday();
    const [year, setYear] = useState(getYear(today));
    const {status, items} = useLiveQuery(buildYearlyTotalsQuery(user, year));
    const rows = useMemo(() => items && sortByPartnerName(items, user.role), [items, user.role]);
    const yearOptions = listRecordYears((organization ?? user).createdAt, today)
        .map(String)
        .map(value => ({value, label: value}));

    const header = (
        <Tabs
            accessibilityLabel="Year"
            options={yearOptions}
            value={String(year)}
            onChange={value => setYear(Number(value))}
        />
    );
    const emptyState = (
        <EmptyState
            illustration="packaged"
            title={`No deliveries in ${year}`}
            message={`Each ${user.role === 'donor' ? 'nonprofit' : 'donor'} appears here with its first delivery of the year.`}
        />
    );

    return (
        <Screen banner={<ConnectionBanner />}>
            <FlatList
                data={rows}
                renderItem={({item}) => (
                    <EntryAnimation>
                        <PartnerRow totals={item} />
                    </EntryAnimation>
                )}
                contentContainerStyle={screenStyles.content}
                ListHeaderComponent={header}
                ListEmptyComponent={rows ? emptyState : <QueryPlaceholder status={status} skeletonVariant="row" />}
            />
        </Screen>
    );
}
