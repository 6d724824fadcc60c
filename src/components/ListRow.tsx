import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {DISABLED_OPACITY, sizes, spacing} from '../styles/tokens';
import {CARD_PADDING} from './Card';
import {Icon, type IconName} from './Icon';
import {IconCircle} from './IconCircle';
import {Text} from './Text';
import {Touchable} from './Touchable';
import {useIsLargeText} from './useIsLargeText';

/** The layout that every row of a RowGroup shares. */
export const ROW_LAYOUT = {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: spacing.md,
} as const;

export interface ListRowProps {
    title: string;
    subtitle?: string;
    /** Turns the row into a label and value pair. */
    value?: string;
    icon?: IconName;
    leading?: ReactNode;
    /** Rendered outside the pressable area, so it may be a control. */
    trailing?: ReactNode;
    /** Replaces the chevron with a word, such as "Change". */
    actionLabel?: string;
    hasChevron?: boolean;
    isDestructive?: boolean;
    isDisabled?: boolean;
    onPress?: () => void;
    accessibilityLabel?: string;
    testID?: string;
}

export function ListRow({
    title,
    subtitle,
    value,
    icon,
    leading,
    trailing,
    actionLabel,
    isDestructive,
    isDisabled,
    onPress,
    hasChevron = Boolean(onPress) && !trailing && !actionLabel && !isDestructive && value === undefined,
    accessibilityLabel,
    testID,
}: ListRowProps) {
    const isLabel = value !== undefined;
    const titleTone = isLabel ? 'secondary' : 'default';
    const isLargeText = useIsLargeText();
    const picture = icon ? <IconCircle icon={icon} size={40} tone={isDestructive ? 'error' : undefined} /> : leading;
    const action = actionLabel ? (
        <Text variant="bodyStrong" tone="primary">
            {actionLabel}
        </Text>
    ) : null;
    const content = (
        <>
            {!isLargeText && picture}
            <View style={styles.texts}>
                <View style={styles.titleLine}>
                    <Text
                        variant={isLabel ? 'body' : 'bodyStrong'}
                        tone={isDestructive ? 'error' : titleTone}
                        style={styles.shrinking}>
                        {title}
                    </Text>
                    {isLabel && (
                        <Text variant="bodyStrong" style={styles.shrinking}>
                            {value}
                        </Text>
                    )}
                </View>
                {subtitle ? (
                    <Text variant="caption" tone="secondary">
                        {subtitle}
                    </Text>
                ) : null}
                {isLargeText && action}
            </View>
            {!isLargeText && action}
            {hasChevron && <Icon name="chevron-right" size={22} tone="secondary" />}
        </>
    );

    return (
        <View testID={testID} style={styles.row}>
            {onPress ? (
                <Touchable
                    aria-label={accessibilityLabel}
                    isDisabled={isDisabled}
                    onPress={onPress}
                    style={[styles.content, isDisabled && styles.disabled]}>
                    {content}
                </Touchable>
            ) : (
                <View accessible style={styles.content}>
                    {content}
                </View>
            )}
            {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
        </View>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center'},
    content: {...ROW_LAYOUT, flex: 1},
    texts: {flex: 1},
    titleLine: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.md},
    shrinking: {flexShrink: 1},
    trailing: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingRight: CARD_PADDING},
    disabled: {opacity: DISABLED_OPACITY},
});
