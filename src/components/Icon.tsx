import {MaterialDesignIcons, type MaterialDesignIconsIconName} from '@react-native-vector-icons/material-design-icons';

import {type TextTone, useToneColor} from './Text';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
    name: IconName;
    size?: number;
    tone?: TextTone;
    /** A theme color that overrides `tone`. */
    color?: string;
}

/** Decorative: the adjacent text or the enclosing control carries the accessible name. */
export function Icon({name, size = 20, tone = 'default', color}: IconProps) {
    const toneColor = useToneColor(tone);

    return <MaterialDesignIcons name={name} size={size} color={color ?? toneColor} aria-hidden />;
}
