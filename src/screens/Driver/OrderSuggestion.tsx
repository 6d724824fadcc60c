import {DateTime} from 'luxon';
import {useMemo, useState} from 'react';
import {FlatList} from 'react-native';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {SectionHeader} from '../../components/SectionHeader';
import {Stack} from '../../components/Stack';
import {Text} from '../../components/Text';
import {useToast} from '../../components/useToast';
import {buildRoutePlanInput} from '../../domain/buildRoutePlanInput';
import {suggestStopOrder} from '../../domain/routePlanning/suggestStopOrder';
import {sortStops} from '../../domain/routeStops';
import type {Organization} from '../../entities/Organization';
import type {Route} from '../../entities/Route';
import {useOperation} from '../../hooks/useOperation';
import {useNavigation} from '../../navigation/useNavigation';
import {screenStyles} from '../../styles/screenStyles';
import {ConnectionBanner} from '../shared/ConnectionBanner';
import {ArrivalRow} from './ArrivalRow';
import {RouteMap} from './RouteMap';
import {SavingCard} from './SavingCard';

export function OrderSuggestion({route, organization}: {route: Route; organization: Organization}) {
    const {close} = useNavigation();
    const showToast = useToast();
    const {run, isPending, error} = useOperation('reorderStops');
    // Fixed, so that the order does not change while the user reads it.
    const [openedAt] = useState(Date.now);
    const {address, timeZone} = organization;

    const {suggestion, stops} = useMemo(() => {
        const startTime = Math.max(openedAt, DateTime.fromISO(route.date, {zone: timeZone}).toMillis());
        const result = suggestStopOrder(buildRoutePlanInput(route.stops, address, startTime));
        return {suggestion: result, stops: sortStops(route.stops, result.stopIds)};
    }, [route.stops, route.date, address, timeZone, openedAt]);

    async function applySuggestion() {
        const outcome = await run({routeId: route.id, stopIds: suggestion.stopIds});
        if (outcome.status === 'succeeded') {
            showToast('Order updated');
            close();
        }
    }

    const footer =
        suggestion.isImprovement || isPending ? (
            <>
                {error && <Notice tone="error" message={error.details.userMessage} />}
                <Button label="Use this order" isLoading={isPending} onPress={() => void applySuggestion()} />
                <Button label="Keep current order" variant="secondaryText" isCompact onPress={close} />
            </>
        ) : (
            <Button label="Done" onPress={close} />
        );

    return (
        <Screen banner={<ConnectionBanner />} footer={footer}>
            <FlatList
                data={stops}
                keyExtractor={stop => stop.id}
                tabIndex={0}
                contentContainerStyle={screenStyles.content}
                ListHeaderComponent={
                    <Stack>
                        <SavingCard suggestion={suggestion} />
                        <RouteMap stops={stops} />
                        <SectionHeader title="Estimated arrivals" />
                    </Stack>
                }
                renderItem={({item: stop, index}) => {
                    const estimate = suggestion.suggestedSchedule.stops[index];
                    return estimate ? <ArrivalRow stop={stop} stopNumber={index + 1} estimate={estimate} /> : null;
                }}
                ListFooterComponent={
                    <Text variant="caption" tone="secondary">
                        Times and distances are estimates. They start at {organization.name} and use straight lines,
                        without roads or traffic.
                    </Text>
                }
            />
        </Screen>
    );
}
