import {StyleSheet, View} from 'react-native';

import {useAppTheme} from '../styles/theme';
import {DISABLED_OPACITY} from '../styles/tokens';
import {Icon} from './Icon';
import {ROW_LAYOUT} from './ListRow';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface CheckboxRowProps {
    label: string;
    description?: string;
    value: boolean;
    onChange: (value: boolean) => void;
    isDisabled?: boolean;
}

export function CheckboxRow({label, description, value, onChange, isDisabled}: CheckboxRowProps) {
    const {colors} = useAppTheme();

    return (
        <Touchable
            role="checkbox"
            aria-checked={value}
            isDisabled={isDisabled}
            onPress={() => onChange(!value)}
            style={[styles.row, isDisabled && styles.disabled]}>
            <Icon
                name={value ? 'checkbox-marked' : 'checkbox-blank-outline'}
                size={24}
                color={value ? colors.primary : colors.outline}
            />
            <View style={styles.texts}>
                <Text variant="bodyStrong">{label}</Text>
                {description ? (
                    <Text variant="caption" tone="secondary">
                        {description}
                    </Text>
                ) : null}
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: ROW_LAYOUT,
    texts: {flex: 1},
    disabled: {opacity: DISABLED_OPACITY},
});
