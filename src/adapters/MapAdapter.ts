import type {ComponentType, ReactNode} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

import type {Coordinates} from '../entities/Address';

export interface MapMarker {
    id: string;
    coordinate: Coordinates;
    accessibilityLabel: string;
    /** Centered on `coordinate`. The phone rasterizes it, so it must not be animated or pressable. */
    content: ReactNode;
    /** A selected marker is drawn above the others. Its look comes from `content`. */
    isSelected?: boolean;
    onPress?: () => void;
}

export interface MapCircle {
    center: Coordinates;
    radiusKm: number;
}

export interface MapPin {
    /** Null until the user places the pin. */
    coordinate: Coordinates | null;
    /** What the camera shows while `coordinate` is null. Without it, the camera shows the world. */
    fallbackCenter?: Coordinates;
    /** Called when the user taps the map or drags the pin. */
    onChange: (coordinate: Coordinates) => void;
}

/** The camera fits `markers`, `circle`, `polyline` and `pin`, and fits again when their bounds change. */
export interface MapProps {
    accessibilityLabel: string;
    /** Must give the map a size. Set `borderRadius` here to round it. */
    style?: StyleProp<ViewStyle>;
    markers?: readonly MapMarker[];
    circle?: MapCircle;
    polyline?: readonly Coordinates[];
    /** Draws "you are here". Pass a position from `LocationAdapter`; the map itself never reads the location. */
    userPosition?: Coordinates | null;
    /** Turns on pin picking. The camera stays still when the user moves the pin. */
    pin?: MapPin;
    /** When false, the map ignores touches, so that it scrolls with its parent. Defaults to true. */
    isInteractive?: boolean;
}

export interface MapAdapter {
    /** Follows the system's light or dark appearance. */
    MapView: ComponentType<MapProps>;
}
