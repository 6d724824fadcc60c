import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStore} from 'zustand';

import {useAppTheme} from '../styles/theme';
import {radius, sizes, spacing} from '../styles/tokens';
import {Button} from './Button';
import {EntryAnimation} from './EntryAnimation';
import {Icon} from './Icon';
import {Text} from './Text';
import {useToastStore} from './useToast';

const TONE_ICONS = {success: 'check-circle', info: 'information', error: 'alert-circle'} as const;

/** At the top, because the keyboard, the primary action and the floating button all use the bottom. */
export function ToastHost() {
    const {toast, hideToast} = useStore(useToastStore());
    const {colors} = useAppTheme();
    const insets = useSafeAreaInsets();

    if (!toast) {
        return null;
    }
    const {message, tone = 'success', action} = toast;

    return (
        <EntryAnimation
            key={message}
            offset={-spacing.sm}
            style={[styles.container, {top: insets.top + spacing.sm, pointerEvents: action ? 'auto' : 'none'}]}>
            <View
                role="alert"
                style={[
                    styles.toast,
                    {backgroundColor: colors.inverseSurface, boxShadow: `0 6px 16px ${colors.shadow}`},
                ]}>
                <Icon
                    name={TONE_ICONS[tone]}
                    size={22}
                    color={tone === 'error' ? colors.accent : colors.inversePrimary}
                />
                <Text color={colors.onInverseSurface} style={styles.message}>
                    {message}
                </Text>
                {action && (
                    <Button
                        label={action.label}
                        variant="onBrand"
                        isCompact
                        onPress={() => {
                            hideToast();
                            action.onPress();
                        }}
                        style={styles.action}
                    />
                )}
            </View>
        </EntryAnimation>
    );
}

const styles = StyleSheet.create({
    container: {position: 'absolute', left: spacing.md, right: spacing.md},
    toast: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
        minHeight: sizes.control,
        paddingHorizontal: spacing.lg,
        borderRadius: radius.button,
    },
    message: {flex: 1, paddingVertical: spacing.md},
    action: {marginRight: -spacing.md},
});
