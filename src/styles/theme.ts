import {configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme, useTheme} from 'react-native-paper';

import {type AppColors, darkColors, darkTones, lightColors, lightTones, type Tones} from './colors';
import {fontFamilies} from './typography';

const fonts = configureFonts({config: {fontFamily: fontFamilies.medium, fontWeight: 'normal', letterSpacing: 0}});

function createTheme(baseTheme: MD3Theme, colors: AppColors, tones: Tones) {
    return {
        ...baseTheme,
        fonts,
        tones,
        colors: {
            ...baseTheme.colors,
            ...colors,
            onBackground: colors.text,
            onSurface: colors.text,
            onSurfaceVariant: colors.secondaryText,
            onPrimaryContainer: colors.primary,
            secondary: colors.primary,
            onSecondary: colors.onPrimary,
            secondaryContainer: colors.primaryContainer,
            onSecondaryContainer: colors.primary,
            onErrorContainer: colors.error,
            outlineVariant: colors.divider,
            inverseOnSurface: colors.onInverseSurface,
            backdrop: colors.scrim,
            elevation: {
                level0: colors.transparent,
                level1: colors.surface,
                level2: colors.surface,
                level3: colors.surface,
                level4: colors.surface,
                level5: colors.surface,
            },
        },
    };
}

export const lightTheme = createTheme(MD3LightTheme, lightColors, lightTones);
export const darkTheme = createTheme(MD3DarkTheme, darkColors, darkTones);

export type AppTheme = typeof lightTheme;

export function useAppTheme(): AppTheme {
    return useTheme<AppTheme>();
}
