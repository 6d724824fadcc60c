import {useController, useFormContext} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {ControlledSelectField} from '../../../components/ControlledSelectField';
import {Field} from '../../../components/Field';
import {createOptions} from '../../../components/Option';
import {Row} from '../../../components/Row';
import {TextField} from '../../../components/TextField';
import {useIsNarrowLayout} from '../../../components/useIsNarrowLayout';
import type {FoodDraft} from '../../../domain/drafts/foodDraft';
import {STORAGE_LABELS} from '../../../domain/labels';
import {WEIGHT_UNIT_LABELS} from '../../../domain/units';
import {useCurrentUser} from '../../../hooks/useCurrentUser';

const STORAGE_OPTIONS = createOptions(STORAGE_LABELS);

export function AmountFields({onStorageChange}: {onStorageChange: () => void}) {
    const {unitSystem} = useCurrentUser().preferences;
    const {control} = useFormContext<FoodDraft>();
    const {field, fieldState} = useController({control, name: 'quantity'});
    const isNarrow = useIsNarrowLayout();

    // The error spans the row, because the amount's own column is too narrow for a sentence.
    return (
        <Field label="How much?" error={fieldState.error?.message}>
            <Row gap="sm" shouldWrap>
                <TextField
                    label="Amount"
                    isLabelHidden
                    isInvalid={fieldState.invalid}
                    placeholder="Amount"
                    keyboardType="decimal-pad"
                    value={field.value}
                    onChangeText={field.onChange}
                    onBlur={field.onBlur}
                    style={styles.amount}
                />
                <ControlledSelectField
                    control={control}
                    name="unit"
                    label="Unit"
                    isLabelHidden
                    options={createOptions({kg: WEIGHT_UNIT_LABELS[unitSystem], servings: 'servings', boxes: 'boxes'})}
                    style={styles.select}
                />
                <ControlledSelectField
                    control={control}
                    name="storage"
                    label="Storage"
                    isLabelHidden
                    options={STORAGE_OPTIONS}
                    onChange={onStorageChange}
                    style={isNarrow ? styles.fullWidth : styles.select}
                />
            </Row>
        </Field>
    );
}

const styles = StyleSheet.create({
    amount: {flexGrow: 1, flexBasis: 92},
    select: {flexGrow: 1, flexBasis: 116},
    fullWidth: {width: '100%'},
});
