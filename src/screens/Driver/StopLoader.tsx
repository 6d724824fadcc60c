import type {ReactNode} from 'react';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {useNavigation} from '../../navigation/useNavigation';
import {ConnectionBanner} from '../shared/ConnectionBanner';
import {QueryPlaceholder} from '../shared/QueryPlaceholder';
import {type RouteStop, useRouteStop} from './useRouteStop';

interface StopLoaderProps {
    isMatch: Parameters<typeof useRouteStop>[0];
    renderForm: (routeStop: RouteStop) => ReactNode;
}

/** Renders the form for a workable stop, or says why there is none. */
export function StopLoader({isMatch, renderForm}: StopLoaderProps) {
    const {close} = useNavigation();
    const {status, isLoaded, routeStop} = useRouteStop(isMatch);

    if (routeStop) {
        return renderForm(routeStop);
    }
    return (
        <Screen isScrollable banner={<ConnectionBanner />}>
            {isLoaded ? (
                <EmptyState
                    icon="map-marker-check-outline"
                    title="Nothing to do here now"
                    message="This stop is finished, is waiting for its pickup, or was taken off your route."
                    action={{label: 'Go back', onPress: close}}
                />
            ) : (
                <QueryPlaceholder status={status} />
            )}
        </Screen>
    );
}
