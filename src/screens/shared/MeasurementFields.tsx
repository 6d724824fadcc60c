import {type Control, type FieldPath, useController} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {ControlledTextField} from '../../components/ControlledTextField';
import {IconButton} from '../../components/IconButton';
import {Row} from '../../components/Row';
import {Stack} from '../../components/Stack';
import {Text} from '../../components/Text';
import {useIsNarrowLayout} from '../../components/useIsNarrowLayout';
import {type MeasurementText, toggleMinusSign} from '../../domain/measurementText';
import {TEMPERATURE_UNIT_LABELS, WEIGHT_UNIT_LABELS} from '../../domain/units';
import type {Food} from '../../entities/Donation';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {spacing} from '../../styles/tokens';

interface MeasurementFieldsProps<Values extends {measurement: MeasurementText}, Output> {
    control: Control<Values, unknown, Output>;
    food: Pick<Food, 'unit' | 'storage'>;
    amountLabel: string;
    amountHint?: string;
}

export function MeasurementFields<Values extends {measurement: MeasurementText}, Output>({
    control,
    food,
    amountLabel,
    amountHint,
}: MeasurementFieldsProps<Values, Output>) {
    const {unitSystem} = useCurrentUser().preferences;
    const isNarrow = useIsNarrowLayout();
    const getFieldName = (key: keyof MeasurementText) => `measurement.${key}` as FieldPath<Values>;
    const {field: temperatureField} = useController({control, name: getFieldName('temperatureC')});
    const fieldProps = {control, keyboardType: 'decimal-pad', selectTextOnFocus: true} as const;
    const columnStyle = isNarrow ? undefined : styles.column;

    return (
        <Stack gap="lg">
            <Stack gap={isNarrow ? 'lg' : 'md'} style={!isNarrow && styles.columns}>
                <ControlledTextField
                    {...fieldProps}
                    name={getFieldName('quantity')}
                    label={amountLabel}
                    hint={amountHint}
                    trailing={food.unit === 'kg' ? WEIGHT_UNIT_LABELS[unitSystem] : food.unit}
                    style={columnStyle}
                />
                {food.unit !== 'kg' && (
                    <ControlledTextField
                        {...fieldProps}
                        name={getFieldName('weightKg')}
                        label="Weight (optional)"
                        trailing={WEIGHT_UNIT_LABELS[unitSystem]}
                        style={columnStyle}
                    />
                )}
            </Stack>
            {food.storage !== 'ambient' && (
                <ControlledTextField
                    {...fieldProps}
                    selectTextOnFocus={false}
                    name={getFieldName('temperatureC')}
                    label="Temperature (optional)"
                    icon="thermometer"
                    trailing={
                        <Row gap="xs">
                            <Text tone="secondary">{TEMPERATURE_UNIT_LABELS[unitSystem]}</Text>
                            {/* The iOS decimal keypad has no minus key. */}
                            <IconButton
                                icon="plus-minus-variant"
                                variant="text"
                                accessibilityLabel="Switch between above and below zero"
                                onPress={() =>
                                    temperatureField.onChange(toggleMinusSign(String(temperatureField.value)))
                                }
                                style={styles.signButton}
                            />
                        </Row>
                    }
                />
            )}
        </Stack>
    );
}

const styles = StyleSheet.create({
    columns: {flexDirection: 'row'},
    column: {flex: 1},
    signButton: {marginRight: -spacing.md},
});
