import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {useAppTheme} from '../styles/theme';
import {DISABLED_OPACITY, radius, sizes, spacing} from '../styles/tokens';
import {CARD_PADDING} from './Card';
import {Icon, type IconName} from './Icon';
import {IconCircle} from './IconCircle';
import type {Option} from './Option';
import {Stack} from './Stack';
import {Text} from './Text';
import {Touchable} from './Touchable';

export interface RadioCardOption<Value extends string> extends Option<Value> {
    description?: string;
    icon?: IconName;
    leading?: ReactNode;
    /** Non-interactive content below the description, such as a Tag. */
    detail?: ReactNode;
    isDisabled?: boolean;
}

interface RadioCardGroupProps<Value extends string> {
    accessibilityLabel: string;
    options: readonly RadioCardOption<Value>[];
    value: Value | null | undefined;
    onChange: (value: Value) => void;
}

export function RadioCardGroup<Value extends string>({
    accessibilityLabel,
    options,
    value,
    onChange,
}: RadioCardGroupProps<Value>) {
    return (
        <Stack role="radiogroup" aria-label={accessibilityLabel} gap="sm">
            {options.map(option => (
                <RadioCard
                    key={option.value}
                    option={option}
                    isSelected={option.value === value}
                    onPress={() => onChange(option.value)}
                />
            ))}
        </Stack>
    );
}

interface RadioCardProps {
    option: RadioCardOption<string>;
    isSelected: boolean;
    onPress: () => void;
}

function RadioCard({option, isSelected, onPress}: RadioCardProps) {
    const {colors} = useAppTheme();

    return (
        <Touchable
            role="radio"
            aria-checked={isSelected}
            isDisabled={option.isDisabled}
            onPress={onPress}
            style={[
                styles.card,
                {backgroundColor: colors.surface, borderColor: isSelected ? colors.primary : colors.divider},
                isSelected && styles.selected,
                option.isDisabled && styles.disabled,
            ]}>
            {option.icon ? <IconCircle icon={option.icon} /> : option.leading}
            <View style={styles.texts}>
                <Text variant="cardTitle">{option.label}</Text>
                {option.description ? (
                    <Text variant="caption" tone="secondary">
                        {option.description}
                    </Text>
                ) : null}
                {option.detail}
            </View>
            <Icon
                name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
                size={24}
                color={isSelected ? colors.primary : colors.outline}
            />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    card: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        minHeight: sizes.control,
        padding: CARD_PADDING,
        borderRadius: radius.card,
        borderWidth: 1,
    },
    selected: {borderWidth: 2, padding: CARD_PADDING - 1},
    texts: {flex: 1, gap: 2},
    disabled: {opacity: DISABLED_OPACITY},
});
