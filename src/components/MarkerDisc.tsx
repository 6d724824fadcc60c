import type {ReactNode} from 'react';

import {useAppTheme} from '../styles/theme';
import {Circle} from './Circle';

interface MarkerDiscProps {
    color: string;
    size?: number;
    children?: ReactNode;
}

/** A disc with a ring that separates it from the map. */
export function MarkerDisc({color, size = 32, children}: MarkerDiscProps) {
    const {colors} = useAppTheme();

    return (
        <Circle size={size} color={color} style={{borderColor: colors.surface, borderWidth: 2.5}}>
            {children}
        </Circle>
    );
}
