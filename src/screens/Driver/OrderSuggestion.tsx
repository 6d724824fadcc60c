import {FlatList} from 'react-native';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {SectionHeader} from '../../components/SectionHeader';
import {Spinner} from '../../components/Spinner';
import {Stack} from '../../components/Stack';
import {Text} from '../../components/Text';
import {useToast} from '../../components/useToast';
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
import {useOrderSuggestion} from './useOrderSuggestion';

export function OrderSuggestion({route, organization}: {route: Route; organization: Organization}) {
    const {close} = useNavigation();
    const showToast = useToast();
    const {run, isPending, error} = useOperation('reorderStops');
    const suggestion = useOrderSuggestion(route, organization);

    async function applyOrder(stopIds: string[]) {
        const outcome = await run({routeId: route.id, stopIds});
        if (outcome.status === 'succeeded') {
            showToast('Order updated');
            close();
        }
    }

    if (!suggestion) {
        return (
            <Screen isScrollable banner={<ConnectionBanner />}>
                <Spinner size="large" />
                <Text tone="secondary" isCentered>
                    Finding the best order…
                </Text>
            </Screen>
        );
    }

    const stops = sortStops(route.stops, suggestion.stopIds);
    const footer =
        suggestion.isImprovement || isPending ? (
            <>
                {error && <Notice tone="error" message={error.details.userMessage} />}
                <Button
                    label="Use this order"
                    isLoading={isPending}
                    onPress={() => void applyOrder(suggestion.stopIds)}
                />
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
