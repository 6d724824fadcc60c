import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useDriverRoutes} from '../../hooks/useDriverRoutes';
import {useLiveDocument} from '../../hooks/useLiveDocument';
import {useOrganization} from '../../hooks/useOrganization';
import {useNavigation} from '../../navigation/useNavigation';
import {buildRouteQuery} from '../../services/queries/documentQueries';
import {ConnectionBanner} from '../shared/ConnectionBanner';
import {QueryPlaceholder} from '../shared/QueryPlaceholder';
import {OrderSuggestion} from './OrderSuggestion';

/** A driver's route comes from the offline cache with the queue applied; staff listen to the document. */
function useRoute(routeId: string) {
    const isDriver = useCurrentUser().role === 'driver';
    const {status, routes} = useDriverRoutes();
    const staffRoute = useLiveDocument(isDriver ? null : buildRouteQuery(routeId));
    return isDriver ? {status, item: routes && (routes.find(route => route.id === routeId) ?? null)} : staffRoute;
}

export function SuggestOrderScreen({routeId}: {routeId: string}) {
    const {close} = useNavigation();
    const {status: routeStatus, item: route} = useRoute(routeId);
    const {status: organizationStatus, item: organization} = useOrganization();

    if (route?.status === 'planned' && organization) {
        return <OrderSuggestion route={route} organization={organization} />;
    }
    return (
        <Screen isScrollable banner={<ConnectionBanner />}>
            {route === undefined || route?.status === 'planned' ? (
                <QueryPlaceholder status={route ? organizationStatus : routeStatus} />
            ) : (
                <EmptyState
                    icon="map-marker-path"
                    title={route ? 'This route has started' : 'This route has no stops'}
                    message="The order can be changed only while a route is planned."
                    action={{label: 'Go back', onPress: close}}
                />
            )}
        </Screen>
    );
}
