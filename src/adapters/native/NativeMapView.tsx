import {useEffect, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import MapView, {Circle, type LatLng, Polyline, PROVIDER_GOOGLE} from 'react-native-maps';

import type {Coordinates} from '../../entities/Address';
import {darkMapStyle, lightMapStyle} from '../../styles/mapStyles';
import {useAppTheme} from '../../styles/theme';
import {durationsMs} from '../../styles/tokens';
import type {MapProps} from '../MapAdapter';
import {PIN_LABEL, PinIcon} from '../shared/PinIcon';
import {useMapRegion} from '../shared/useMapRegion';
import {USER_POSITION_LABEL, UserPositionDot} from '../shared/UserPositionDot';
import {RasterizedMarker} from './RasterizedMarker';

const PIN_ANCHOR = {x: 0.5, y: 1};

function convertToLatLng({lat, lng}: Coordinates): LatLng {
    return {latitude: lat, longitude: lng};
}

export function NativeMapView(props: MapProps) {
    const {accessibilityLabel, style, markers = [], circle, polyline, userPosition, pin, isInteractive = true} = props;
    const {colors, dark} = useAppTheme();
    const {region, movePin} = useMapRegion(props);
    const mapRef = useRef<MapView>(null);
    const [isReady, setIsReady] = useState(false);

    useEffect(() => {
        // The native map ignores camera commands until it is ready.
        if (isReady) {
            mapRef.current?.animateToRegion(region, durationsMs.medium);
        }
    }, [isReady, region]);

    function handlePick({nativeEvent}: {nativeEvent: {coordinate: LatLng; action?: string}}) {
        // Android reports a press on a marker to the map as well.
        if (nativeEvent.action !== 'marker-press') {
            movePin({lat: nativeEvent.coordinate.latitude, lng: nativeEvent.coordinate.longitude});
        }
    }

    return (
        <View
            accessible={!isInteractive}
            accessibilityLabel={accessibilityLabel}
            pointerEvents={isInteractive ? 'auto' : 'none'}
            style={[styles.container, style]}>
            <MapView
                ref={mapRef}
                provider={PROVIDER_GOOGLE}
                customMapStyle={dark ? darkMapStyle : lightMapStyle}
                initialRegion={region}
                moveOnMarkerPress={false}
                pitchEnabled={false}
                rotateEnabled={false}
                toolbarEnabled={false}
                style={StyleSheet.absoluteFill}
                onMapReady={() => setIsReady(true)}
                onPress={handlePick}
                onPoiClick={handlePick}>
                {circle && (
                    <Circle
                        center={convertToLatLng(circle.center)}
                        radius={circle.radiusKm * 1000}
                        fillColor={colors.mapRadiusFill}
                        strokeColor={colors.mapRadiusStroke}
                        strokeWidth={1.5}
                    />
                )}
                {polyline && (
                    <Polyline
                        coordinates={polyline.map(convertToLatLng)}
                        strokeColor={colors.primary}
                        strokeWidth={4}
                    />
                )}
                {/* Screen readers announce a Google Maps marker by its title. */}
                {userPosition && (
                    <RasterizedMarker coordinate={convertToLatLng(userPosition)} title={USER_POSITION_LABEL}>
                        <UserPositionDot />
                    </RasterizedMarker>
                )}
                {markers.map(marker => (
                    <RasterizedMarker
                        key={marker.id}
                        coordinate={convertToLatLng(marker.coordinate)}
                        title={marker.accessibilityLabel}
                        zIndex={marker.isSelected ? 2 : 1}
                        onPress={() => marker.onPress?.()}>
                        {marker.content}
                    </RasterizedMarker>
                ))}
                {pin?.coordinate && (
                    <RasterizedMarker
                        draggable
                        anchor={PIN_ANCHOR}
                        coordinate={convertToLatLng(pin.coordinate)}
                        title={PIN_LABEL}
                        zIndex={3}
                        onDragEnd={handlePick}>
                        <PinIcon />
                    </RasterizedMarker>
                )}
            </MapView>
        </View>
    );
}

const styles = StyleSheet.create({
    container: {overflow: 'hidden'},
});
