import type {TextProps as NativeTextProps} from 'react-native';
import {Text as PaperText} from 'react-native-paper';

import type {AppColors} from '../styles/colors';
import {useAppTheme} from '../styles/theme';
import {textStyles, type TextVariant} from '../styles/typography';

const TONE_COLOR_KEYS = {
    default: 'text',
    secondary: 'secondaryText',
    primary: 'primary',
    error: 'error',
    accent: 'accent',
    onPrimary: 'onPrimary',
    onBrand: 'onBrand',
    onBrandSecondary: 'onBrandSecondary',
} as const satisfies Record<string, keyof AppColors>;

export type TextTone = keyof typeof TONE_COLOR_KEYS;

export function useToneColor(tone: TextTone): string {
    return useAppTheme().colors[TONE_COLOR_KEYS[tone]];
}

interface TextProps extends NativeTextProps {
    variant?: TextVariant;
    tone?: TextTone;
    /** A theme color that overrides `tone`. */
    color?: string;
    isCentered?: boolean;
}

export function Text({variant = 'body', tone = 'default', color, isCentered, style, children, ...props}: TextProps) {
    const toneColor = useToneColor(tone);

    return (
        <PaperText
            {...props}
            style={[textStyles[variant], {color: color ?? toneColor}, isCentered && {textAlign: 'center'}, style]}>
            {children}
        </PaperText>
    );
}
