import {useState} from 'react';

import {BottomSheet} from './BottomSheet';
import {Button} from './Button';
import {Chip} from './Chip';
import type {ChipOption} from './ChipGroup';
import {MultiChipGroup} from './MultiChipGroup';

interface FilterChipProps<Value extends string> {
    label: string;
    options: readonly ChipOption<Value>[];
    /** An empty selection means that the filter is off. */
    values: readonly Value[];
    onChange: (values: Value[]) => void;
}

export function FilterChip<Value extends string>({label, options, values, onChange}: FilterChipProps<Value>) {
    const [isSheetVisible, setIsSheetVisible] = useState(false);
    const selectedLabels = options.filter(option => values.includes(option.value)).map(option => option.label);
    const closeSheet = () => setIsSheetVisible(false);

    return (
        <>
            <Chip
                label={selectedLabels.length === 1 ? selectedLabels.join() : label}
                accessibilityLabel={selectedLabels.length > 0 ? `${label}: ${selectedLabels.join(', ')}` : label}
                count={selectedLabels.length > 1 ? selectedLabels.length : undefined}
                trailingIcon="chevron-down"
                isSelected={selectedLabels.length > 0}
                onPress={() => setIsSheetVisible(true)}
            />
            <BottomSheet
                title={label}
                isVisible={isSheetVisible}
                onClose={closeSheet}
                footer={
                    <>
                        <Button label="Done" onPress={closeSheet} />
                        <Button
                            label="Clear"
                            variant="text"
                            isDisabled={values.length === 0}
                            onPress={() => onChange([])}
                        />
                    </>
                }>
                <MultiChipGroup accessibilityLabel={label} options={options} values={values} onChange={onChange} />
            </BottomSheet>
        </>
    );
}
