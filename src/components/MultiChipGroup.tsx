import {Chip} from './Chip';
import type {ChipOption} from './ChipGroup';
import {Row} from './Row';

interface MultiChipGroupProps<Value extends string> {
    accessibilityLabel: string;
    options: readonly ChipOption<Value>[];
    values: readonly Value[];
    /** Receives the selection in the order of `options`. */
    onChange: (values: Value[]) => void;
}

export function MultiChipGroup<Value extends string>({
    accessibilityLabel,
    options,
    values,
    onChange,
}: MultiChipGroupProps<Value>) {
    function toggleValue(toggledValue: Value) {
        onChange(
            options
                .map(option => option.value)
                .filter(value => (value === toggledValue ? !values.includes(value) : values.includes(value))),
        );
    }

    return (
        <Row role="group" aria-label={accessibilityLabel} gap="sm" shouldWrap>
            {options.map(option => (
                <Chip
                    key={option.value}
                    {...option}
                    role="checkbox"
                    isSelected={values.includes(option.value)}
                    onPress={() => toggleValue(option.value)}
                />
            ))}
        </Row>
    );
}
