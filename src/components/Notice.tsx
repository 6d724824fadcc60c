import {StyleSheet, View} from 'react-native';

import {useAppTheme} from '../styles/theme';
import {radius, sizes, spacing} from '../styles/tokens';
import type {ButtonAction} from './Button';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';
import {useAnnouncement} from './useAnnouncement';
import {useIsLargeText} from './useIsLargeText';

const TONE_ICONS = {
    info: 'information-outline',
    success: 'check-circle-outline',
    warning: 'alert-outline',
    error: 'alert-circle-outline',
    neutral: 'information-outline',
} as const satisfies Record<string, IconName>;

export type NoticeAction = Pick<ButtonAction, 'label' | 'onPress' | 'accessibilityLabel'>;

interface NoticeProps {
    message: string;
    title?: string;
    tone?: keyof typeof TONE_ICONS;
    icon?: IconName;
    action?: NoticeAction;
    secondaryAction?: NoticeAction;
}

export function Notice({message, title, tone = 'info', icon = TONE_ICONS[tone], action, secondaryAction}: NoticeProps) {
    const {background, text} = useAppTheme().tones[tone];
    const actions = [action, secondaryAction].filter(candidate => candidate !== undefined);
    const isLargeText = useIsLargeText();
    useAnnouncement(tone === 'error' ? message : undefined);

    return (
        <View style={[styles.notice, {backgroundColor: background}]}>
            {!isLargeText && <Icon name={icon} color={text} />}
            <View style={styles.body}>
                <View accessible role={tone === 'error' ? 'alert' : undefined}>
                    {title ? (
                        <Text variant="bodyStrong" color={text}>
                            {title}
                        </Text>
                    ) : null}
                    <Text color={text}>{message}</Text>
                </View>
                {actions.length > 0 && (
                    <View style={styles.actions}>
                        {actions.map(({label, accessibilityLabel, onPress}) => (
                            <Touchable
                                key={label}
                                aria-label={accessibilityLabel}
                                onPress={onPress}
                                style={styles.action}>
                                <Text variant="bodyStrong" color={text} style={styles.actionLabel}>
                                    {label}
                                </Text>
                            </Touchable>
                        ))}
                    </View>
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    notice: {flexDirection: 'row', gap: 10, padding: spacing.md, borderRadius: radius.button},
    body: {flex: 1},
    actions: {flexDirection: 'row', flexWrap: 'wrap', marginLeft: -spacing.sm, marginBottom: -spacing.md},
    action: {
        justifyContent: 'center',
        minHeight: sizes.touchTarget,
        minWidth: sizes.touchTarget,
        maxWidth: '100%',
        padding: spacing.sm,
        borderRadius: radius.field,
    },
    actionLabel: {textDecorationLine: 'underline'},
});
