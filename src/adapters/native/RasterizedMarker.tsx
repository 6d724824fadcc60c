import {type ReactNode, useEffect, useRef, useState} from 'react';
import {View} from 'react-native';
import {type MapMarker, type MapMarkerProps, Marker} from 'react-native-maps';

const DRAW_DELAY_MS = 200;
const CENTER_ANCHOR = {x: 0.5, y: 0.5};

/**
 * Google Maps draws a marker's children as a bitmap. While `tracksViewChanges` is on, iOS redraws that bitmap on every
 * frame, and Android redraws it only after a layout change. So each change is tracked briefly and then redrawn.
 */
export function RasterizedMarker({children, ...markerProps}: MapMarkerProps) {
    const markerRef = useRef<MapMarker>(null);
    const [drawnChildren, setDrawnChildren] = useState<ReactNode>();

    useEffect(() => {
        const timer = setTimeout(() => {
            markerRef.current?.redraw();
            setDrawnChildren(children);
        }, DRAW_DELAY_MS);
        return () => clearTimeout(timer);
    }, [children]);

    return (
        <Marker ref={markerRef} anchor={CENTER_ANCHOR} tracksViewChanges={drawnChildren !== children} {...markerProps}>
            {/* The bitmap takes the size of the first native child, which view flattening must not remove. */}
            <View collapsable={false}>{children}</View>
        </Marker>
    );
}
