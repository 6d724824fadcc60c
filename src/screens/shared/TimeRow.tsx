import {useState} from 'react';
import {Keyboard} from 'react-native';
import type {DateTimePickerProps} from '../../adapters/DateTimePickerAdapter';
import {ListRow} from '../../components/ListRow';
import {useAdapters} from '../../hooks/useAdapters';

interface TimeRowProps extends Omit<DateTimePickerProps, 'onDismiss'> {
    valueText: string;
}

/** A label and value row that opens the device's picker. */
export function TimeRow({valueText, onConfirm, ...pickerProps}: TimeRowProps) {
    const {dateTimePicker} = useAdapters();
    // The value is captured on opening: a derived time advances with the clock, which would reset an open picker.
    const [initialValue, setInitialValue] = useState<number | null>(null);

    function openPicker() {
        Keyboard.dismiss();
        setInitialValue(pickerProps.value);
    }

    function confirmValue(value: number) {
        setInitialValue(null);
        onConfirm(value);
    }

    return (
        <>
            <ListRow
                title={pickerProps.title}
                value={valueText}
                accessibilityLabel={`${pickerProps.title}, ${valueText}`}
                onPress={openPicker}
            />
            {initialValue !== null && (
                <dateTimePicker.Dialog
                    {...pickerProps}
                    value={initialValue}
                    onConfirm={confirmValue}
                    onDismiss={() => setInitialValue(null)}
                />
            )}
        </>
    );
}
