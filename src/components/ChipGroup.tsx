import {Chip, type ChipProps} from './Chip';
import type {Option} from './Option';
import {Row} from './Row';

export type ChipOption<Value extends string> = Option<Value> &
    Pick<ChipProps, 'icon' | 'count' | 'isDisabled' | 'accessibilityLabel'>;

interface ChipGroupProps<Value extends string> {
    accessibilityLabel: string;
    options: readonly ChipOption<Value>[];
    value: Value | null | undefined;
    onChange: (value: Value) => void;
}

export function ChipGroup<Value extends string>({accessibilityLabel, options, value, onChange}: ChipGroupProps<Value>) {
    return (
        <Row role="radiogroup" aria-label={accessibilityLabel} gap="sm" shouldWrap>
            {options.map(option => (
                <Chip
                    key={option.value}
                    {...option}
                    role="radio"
                    isSelected={option.value === value}
                    onPress={() => onChange(option.value)}
                />
            ))}
        </Row>
    );
}
