import type {ReactNode} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import {useAppTheme} from '../styles/theme';
import {radius, spacing} from '../styles/tokens';
import {Touchable} from './Touchable';
import {useIsNarrowLayout} from './useIsNarrowLayout';

export const CARD_PADDING = 14;

interface CardProps {
    children: ReactNode;
    onPress?: () => void;
    onLongPress?: () => void;
    accessibilityLabel?: string;
    variant?: 'surface' | 'brand';
    isHighlighted?: boolean;
    /** Rendered outside the pressable area, so assistive technology reaches both. */
    trailingAction?: ReactNode;
    /** Controls below the content, also outside the pressable area. */
    footer?: ReactNode;
    style?: StyleProp<ViewStyle>;
    contentStyle?: StyleProp<ViewStyle>;
    testID?: string;
}

export function Card({
    children,
    onPress,
    onLongPress,
    accessibilityLabel,
    variant = 'surface',
    isHighlighted,
    trailingAction,
    footer,
    style,
    contentStyle,
    testID,
}: CardProps) {
    const {colors} = useAppTheme();
    const isNarrow = useIsNarrowLayout();
    const isActionBeside = Boolean(trailingAction) && !isNarrow;
    const bodyStyle = [styles.content, isActionBeside && styles.contentBesideAction, contentStyle];

    return (
        <View
            testID={testID}
            style={[
                styles.card,
                {backgroundColor: colors[variant], borderColor: variant === 'brand' ? colors.brand : colors.divider},
                isHighlighted && [styles.highlighted, {borderColor: colors.primary}],
                style,
            ]}>
            <View style={isActionBeside && styles.row}>
                {onPress ? (
                    <Touchable
                        aria-label={accessibilityLabel}
                        onPress={onPress}
                        onLongPress={onLongPress}
                        rippleColor={variant === 'brand' ? colors.pressedOverlayOnFill : undefined}
                        style={bodyStyle}>
                        {children}
                    </Touchable>
                ) : (
                    <View style={bodyStyle}>{children}</View>
                )}
                {trailingAction ? (
                    <View style={isActionBeside ? styles.trailingAction : styles.footer}>{trailingAction}</View>
                ) : null}
            </View>
            {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
    );
}

const styles = StyleSheet.create({
    card: {borderRadius: radius.card, borderWidth: 1, overflow: 'hidden'},
    highlighted: {borderWidth: 2},
    row: {flexDirection: 'row'},
    content: {padding: CARD_PADDING, gap: spacing.md},
    contentBesideAction: {flex: 1, paddingRight: spacing.xs},
    trailingAction: {justifyContent: 'center', paddingRight: CARD_PADDING, paddingVertical: spacing.sm},
    footer: {paddingHorizontal: CARD_PADDING, paddingBottom: CARD_PADDING, gap: spacing.sm},
});
