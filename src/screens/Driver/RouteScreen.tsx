import {useState} from 'react';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {ListRow} from '../../components/ListRow';
import {RowGroup} from '../../components/RowGroup';
import {Screen} from '../../components/Screen';
import {useToast} from '../../components/useToast';
import {getInitialRouteDate} from '../../domain/routeStops';
import type {IsoDate} from '../../entities/fields';
import {getUserMessage} from '../../entities/OperationError';
import type {Route, Stop} from '../../entities/Route';
import {useDriverRoutes} from '../../hooks/useDriverRoutes';
import {useStopQueue} from '../../hooks/useStopQueue';
import {useNavigation} from '../../navigation/useNavigation';
import {ConnectionBanner} from '../shared/ConnectionBanner';
import {QueryPlaceholder} from '../shared/QueryPlaceholder';
import {LiveRouteMap} from './LiveRouteMap';
import {QueueNotices} from './QueueNotices';
import {RemovedPickupsNotice} from './RemovedPickupsNotice';
import {RouteDayTabs} from './RouteDayTabs';
import {RouteHeader} from './RouteHeader';
import {RouteSummary} from './RouteSummary';
import {StopList} from './StopList';
import {useRemovedPickups} from './useRemovedPickups';

/** One pickup and its dropoff have only one valid order. */
const MIN_SUGGESTION_STOP_COUNT = 3;

export function RouteScreen() {
    const {open} = useNavigation();
    const {status, routes, detachedStops, today} = useDriverRoutes();
    const {removedPickups, dismissRemovedPickups} = useRemovedPickups(routes);
    const [selectedDate, setSelectedDate] = useState<IsoDate>();
    const isSelectionValid = selectedDate === today || routes?.some(route => route.date === selectedDate);
    const date = selectedDate && isSelectionValid ? selectedDate : getInitialRouteDate(routes ?? [], today);
    const route = routes?.find(candidate => candidate.date === date);
    const openDaysOff = () => open('Driver/DaysOff');

    function renderHeader(stops: Stop[]) {
        return (
            <>
                <RouteHeader date={date} today={today} stops={stops} />
                <RouteDayTabs routes={routes ?? []} date={date} today={today} onChange={setSelectedDate} />
                <RemovedPickupsNotice
                    pickups={removedPickups}
                    routes={routes ?? []}
                    today={today}
                    onDismiss={dismissRemovedPickups}
                />
                <QueueNotices detachedStops={detachedStops} />
            </>
        );
    }

    if (!route) {
        return (
            <Screen isScrollable banner={<ConnectionBanner />}>
                {renderHeader([])}
                {routes ? (
                    <EmptyState
                        illustration="produce"
                        title="No stops today"
                        message="When your team assigns you a pickup, it shows up here and we’ll let you know.">
                        <Button label="Days off" icon="calendar-remove-outline" variant="tonal" onPress={openDaysOff} />
                    </EmptyState>
                ) : (
                    <QueryPlaceholder status={status} />
                )}
            </Screen>
        );
    }

    const isDue = route.date <= today;
    const isPlanned = route.status === 'planned';
    return (
        <Screen banner={<ConnectionBanner />} footer={isPlanned && isDue && <StartRouteButton route={route} />}>
            <StopList
                key={route.id}
                route={route}
                renderHeader={stops => (
                    <>
                        {renderHeader(stops)}
                        {route.status === 'completed' && <RouteSummary stops={stops} />}
                        <LiveRouteMap stops={stops} />
                        {isPlanned && stops.length >= MIN_SUGGESTION_STOP_COUNT && (
                            <Button
                                label="Suggest best order"
                                icon="auto-fix"
                                variant="tonal"
                                isCompact
                                onPress={() => open('Driver/SuggestOrder', {routeId: route.id})}
                            />
                        )}
                    </>
                )}
                footer={
                    <RowGroup>
                        <ListRow
                            icon="calendar-remove-outline"
                            title="Days off"
                            subtitle="Tell your team when you can’t drive"
                            onPress={openDaysOff}
                        />
                    </RowGroup>
                }
            />
        </Screen>
    );
}

function StartRouteButton({route}: {route: Route}) {
    const showToast = useToast();
    const {startRoute} = useStopQueue();
    const showError = (error: unknown) => showToast(getUserMessage(error), {tone: 'error'});

    return <Button label="Start route" icon="play" onPress={() => void startRoute(route).catch(showError)} />;
}
