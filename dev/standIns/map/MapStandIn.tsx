import {type CSSProperties, type MouseEvent, type PointerEvent, useId, useRef, useState} from 'react';
import {View} from 'react-native';

import type {Coordinates} from '../../../src/entities/Address';
import type {MapProps} from '../../../src/adapters/MapAdapter';
import {PIN_LABEL, PinIcon} from '../../../src/adapters/shared/PinIcon';
import {useMapRegion} from '../../../src/adapters/shared/useMapRegion';
import {USER_POSITION_LABEL, UserPositionDot} from '../../../src/adapters/shared/UserPositionDot';
import {darkMapColors, lightMapColors} from '../../../src/styles/mapStyles';
import {useAppTheme} from '../../../src/styles/theme';
import {BaseMapPattern} from './BaseMapPattern';
import {createProjection, type Point, type Size} from './createProjection';

const NO_OFFSET: Point = {x: 0, y: 0};
const MAX_CLICK_DISTANCE_PIXELS = 4;
const BUTTON_RESET: CSSProperties = {padding: 0, border: 0, background: 'none', cursor: 'pointer'};

export function MapStandIn(props: MapProps) {
    const {accessibilityLabel, style, markers = [], circle, polyline, userPosition, pin, isInteractive = true} = props;
    const theme = useAppTheme();
    const mapColors = theme.dark ? darkMapColors : lightMapColors;
    const patternId = useId();
    const {region, movePin} = useMapRegion(props);
    const [size, setSize] = useState<Size>({width: 1, height: 1});
    const [pan, setPan] = useState({region, offset: NO_OFFSET});
    const dragStartRef = useRef({pointer: NO_OFFSET, offset: NO_OFFSET});
    const panOffset = pan.region === region ? pan.offset : NO_OFFSET;
    const {center, projectCoordinate, unprojectPoint, convertKmToPixels} = createProjection(region, size, panOffset);

    function measureDrag(event: MouseEvent): Point {
        const {pointer} = dragStartRef.current;
        return {x: event.clientX - pointer.x, y: event.clientY - pointer.y};
    }

    function handlePointerDown(event: PointerEvent) {
        event.currentTarget.setPointerCapture(event.pointerId);
        dragStartRef.current = {pointer: {x: event.clientX, y: event.clientY}, offset: panOffset};
    }

    function handlePointerMove(event: PointerEvent) {
        if (event.currentTarget.hasPointerCapture(event.pointerId)) {
            const drag = measureDrag(event);
            const {offset} = dragStartRef.current;
            setPan({region, offset: {x: offset.x + drag.x, y: offset.y + drag.y}});
        }
    }

    function handleClick(event: MouseEvent) {
        const drag = measureDrag(event);
        if (Math.hypot(drag.x, drag.y) <= MAX_CLICK_DISTANCE_PIXELS) {
            const {left, top} = event.currentTarget.getBoundingClientRect();
            movePin(unprojectPoint({x: event.clientX - left, y: event.clientY - top}));
        }
    }

    function getOverlayStyle(coordinate: Coordinates, anchorY = '-50%'): CSSProperties {
        const {x, y} = projectCoordinate(coordinate);
        return {position: 'absolute', display: 'flex', left: x, top: y, transform: `translate(-50%, ${anchorY})`};
    }

    return (
        <View
            role="group"
            aria-label={accessibilityLabel}
            onLayout={({nativeEvent: {layout}}) => layout.width > 0 && layout.height > 0 && setSize(layout)}
            style={[
                {overflow: 'hidden', backgroundColor: mapColors.land, pointerEvents: isInteractive ? 'auto' : 'none'},
                style,
            ]}>
            <svg
                aria-hidden
                style={{position: 'absolute', width: '100%', height: '100%', touchAction: 'none'}}
                onPointerDown={handlePointerDown}
                onPointerMove={handlePointerMove}
                onClick={handleClick}>
                <BaseMapPattern id={patternId} center={center} colors={mapColors} />
                <rect width="100%" height="100%" fill={`url(#${patternId})`} />
                {circle && (
                    <circle
                        cx={projectCoordinate(circle.center).x}
                        cy={projectCoordinate(circle.center).y}
                        r={convertKmToPixels(circle.radiusKm, circle.center.lat)}
                        fill={theme.colors.mapRadiusFill}
                        stroke={theme.colors.mapRadiusStroke}
                        strokeWidth={1.5}
                        strokeDasharray="5 5"
                    />
                )}
                {polyline && (
                    <polyline
                        points={polyline
                            .map(projectCoordinate)
                            .map(({x, y}) => `${x},${y}`)
                            .join(' ')}
                        fill="none"
                        stroke={theme.colors.primary}
                        strokeWidth={4}
                        strokeLinejoin="round"
                    />
                )}
            </svg>
            {userPosition && (
                <div
                    role="img"
                    aria-label={USER_POSITION_LABEL}
                    style={{...getOverlayStyle(userPosition), pointerEvents: 'none'}}>
                    <UserPositionDot />
                </div>
            )}
            {markers.map(({id, coordinate, accessibilityLabel: label, content, isSelected, onPress}) => {
                const markerStyle = {...getOverlayStyle(coordinate), zIndex: isSelected ? 2 : 1};
                return onPress ? (
                    <button
                        key={id}
                        type="button"
                        aria-label={label}
                        aria-pressed={isSelected}
                        style={{...BUTTON_RESET, ...markerStyle}}
                        onClick={onPress}>
                        {content}
                    </button>
                ) : (
                    <div key={id} role="img" aria-label={label} style={{...markerStyle, pointerEvents: 'none'}}>
                        {content}
                    </div>
                );
            })}
            {pin?.coordinate && (
                <div
                    role="img"
                    aria-label={PIN_LABEL}
                    style={{...getOverlayStyle(pin.coordinate, '-100%'), zIndex: 3, pointerEvents: 'none'}}>
                    <PinIcon />
                </div>
            )}
        </View>
    );
}
