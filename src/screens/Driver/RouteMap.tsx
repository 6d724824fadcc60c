import {useMemo} from 'react';
import {StyleSheet} from 'react-native';
import type {MapMarker} from '../../adapters/MapAdapter';
import {StopMarker} from '../../components/StopMarker';
import {useIsNarrowLayout} from '../../components/useIsNarrowLayout';
import {isStopPending} from '../../domain/routeStops';
import type {Coordinates} from '../../entities/Address';
import type {Stop} from '../../entities/Route';
import {useAdapters} from '../../hooks/useAdapters';
import {radius} from '../../styles/tokens';

/** Stops at one position would cover each other, so it shows its first pending stop, or else its last stop. */
function buildMarkers(stops: readonly Stop[]): MapMarker[] {
    const nextStop = stops.find(isStopPending);
    const stopsByPosition = new Map<string, Stop>();
    for (const stop of stops) {
        const positionKey = `${stop.address.lat},${stop.address.lng}`;
        if (stopsByPosition.get(positionKey)?.status !== 'pending') {
            stopsByPosition.set(positionKey, stop);
        }
    }

    return [...stopsByPosition.values()].map(stop => {
        const stopNumber = stops.indexOf(stop) + 1;
        const isNext = stop === nextStop;
        return {
            id: stop.id,
            coordinate: stop.address,
            accessibilityLabel: `Stop ${stopNumber}, ${stop.name}`,
            content: <StopMarker stopNumber={stopNumber} status={stop.status} isNext={isNext} />,
            isSelected: isNext,
        };
    });
}

export function RouteMap({stops, userPosition}: {stops: readonly Stop[]; userPosition?: Coordinates | null}) {
    const {MapView} = useAdapters().map;
    const isNarrow = useIsNarrowLayout();
    const content = useMemo(() => ({markers: buildMarkers(stops), polyline: stops.map(stop => stop.address)}), [stops]);

    return (
        <MapView
            {...content}
            accessibilityLabel="Route map"
            userPosition={userPosition}
            isInteractive={false}
            style={[styles.map, isNarrow && styles.shortMap]}
        />
    );
}

const styles = StyleSheet.create({
    map: {height: 160, borderRadius: radius.card},
    shortMap: {height: 120},
});
