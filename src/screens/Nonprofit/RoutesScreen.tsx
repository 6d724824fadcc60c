import {useState} from 'react';
import {FlatList} from 'react-native';
import {EmptyState} from '../../components/EmptyState';
import {EntryAnimation} from '../../components/EntryAnimation';
import {Screen} from '../../components/Screen';
import {addDays} from '../../domain/routeDates';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import {useNow} from '../../hooks/useNow';
import {useToday} from '../../hooks/useToday';
import {buildRoutesByDateQuery} from '../../services/queries/routeQueries';
import {screenStyles} from '../../styles/screenStyles';
import {ConnectionBanner} from '../shared/ConnectionBanner';
import {QueryPlaceholder} from '../shared/QueryPlaceholder';
import {DateStepper} from './routes/DateStepper';
import {RouteCard} from './routes/RouteCard';
import {useDrivers} from './useDrivers';
import {useOrgId} from './useOrgId';

export function RoutesScreen() {
    const now = useNow();
    const today = useToday();
    const [dayOffset, setDayOffset] = useState(0);
    const date = addDays(today, dayOffset);
    const {status, items: routes} = useLiveQuery(buildRoutesByDateQuery(useOrgId(), date));
    const {status: driversStatus, drivers} = useDrivers();

    const rows = routes
        ?.map(route => ({route, driver: drivers?.find(({id}) => id === route.driverId)}))
        .sort(
            (first, second) =>
                Number(first.route.status === 'completed') - Number(second.route.status === 'completed') ||
                (first.driver?.displayName ?? '').localeCompare(second.driver?.displayName ?? ''),
        );

    return (
        <Screen banner={<ConnectionBanner />}>
            <FlatList
                data={drivers && rows}
                keyExtractor={({route}) => route.id}
                renderItem={({item}) => (
                    <EntryAnimation>
                        <RouteCard {...item} now={now} />
                    </EntryAnimation>
                )}
                contentContainerStyle={screenStyles.content}
                ListHeaderComponent={
                    <DateStepper date={date} today={today} onStep={dayCount => setDayOffset(dayOffset + dayCount)} />
                }
                ListEmptyComponent={
                    routes && drivers ? (
                        <EmptyState
                            icon="map-marker-path"
                            title="No routes on this day"
                            message="A driver’s route shows up here once you assign them a pickup."
                        />
                    ) : (
                        <QueryPlaceholder status={routes ? driversStatus : status} />
                    )
                }
            />
        </Screen>
    );
}
