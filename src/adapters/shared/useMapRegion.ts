import {useState} from 'react';
import {shallow} from 'zustand/shallow';

import type {Coordinates} from '../../entities/Address';
import type {MapProps} from '../MapAdapter';
import {calculateMapRegion} from './calculateMapRegion';

/** About 10 m. A form may round the coordinate before it passes it back. */
const PIN_TOLERANCE_DEGREES = 0.0001;

function isSamePosition(first: Coordinates, second: Coordinates): boolean {
    return Math.hypot(first.lat - second.lat, first.lng - second.lng) < PIN_TOLERANCE_DEGREES;
}

/** `region` keeps its identity until the content's bounds change by something other than `movePin`. */
export function useMapRegion(props: MapProps) {
    const {pin} = props;
    const contentRegion = calculateMapRegion(props);
    const [region, setRegion] = useState(contentRegion);
    // A list, because the parent may render once more with the previous pick before it passes the latest one.
    const [pickedCoordinates, setPickedCoordinates] = useState<Coordinates[]>([]);

    const pinCoordinate = pin?.coordinate;
    const isPinPicked = pinCoordinate && pickedCoordinates.some(picked => isSamePosition(picked, pinCoordinate));
    if (!isPinPicked && !shallow(region, contentRegion)) {
        setRegion(contentRegion);
    }

    function movePin(coordinate: Coordinates) {
        if (pin) {
            setPickedCoordinates(previous => [...previous, coordinate]);
            pin.onChange(coordinate);
        }
    }

    return {region, movePin};
}
