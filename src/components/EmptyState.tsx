import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import type {FoodCategory} from '../entities/Donation';
import {categoryColors, type Tone} from '../styles/colors';
import {spacing} from '../styles/tokens';
import {Button, type ButtonAction} from './Button';
import {CategoryArt} from './CategoryArt';
import {Circle} from './Circle';
import type {IconName} from './Icon';
import {IconCircle} from './IconCircle';
import {Text} from './Text';
import {useIsNarrowLayout} from './useIsNarrowLayout';

interface EmptyStateProps {
    title: string;
    message?: string;
    illustration?: FoodCategory;
    /** Replaces the illustration. */
    icon?: IconName;
    iconTone?: Tone;
    action?: ButtonAction;
    /** For a state that shares the screen with a map or other content. */
    isCompact?: boolean;
    /** Further actions. */
    children?: ReactNode;
}

export function EmptyState({
    title,
    message,
    illustration = 'other',
    icon,
    iconTone,
    action,
    isCompact,
    children,
}: EmptyStateProps) {
    const artSize = useIsNarrowLayout() || isCompact ? 112 : 168;

    return (
        <View style={styles.container}>
            {icon ? (
                <IconCircle icon={icon} tone={iconTone} size={artSize * 0.7} />
            ) : (
                <Circle size={artSize} color={categoryColors[illustration]}>
                    <CategoryArt category={illustration} size={artSize * 0.66} />
                </Circle>
            )}
            <View style={styles.texts}>
                <Text role="heading" variant={isCompact ? 'section' : 'headline'} isCentered>
                    {title}
                </Text>
                {message ? (
                    <Text tone="secondary" isCentered>
                        {message}
                    </Text>
                ) : null}
            </View>
            {action || children ? (
                <View style={styles.actions}>
                    {action && <Button {...action} />}
                    {children}
                </View>
            ) : null}
        </View>
    );
}

const styles = StyleSheet.create({
    container: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.gutter,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.xl,
    },
    texts: {width: '100%', maxWidth: 340, gap: spacing.sm},
    actions: {minWidth: 208, maxWidth: '100%', gap: spacing.sm},
});
