import {Picker} from '@react-native-picker/picker';
import {type ReactNode, useState} from 'react';
import {Keyboard, StyleSheet} from 'react-native';

import {useAppTheme} from '../styles/theme';
import {radius} from '../styles/tokens';
import {fontFamilies} from '../styles/typography';
import {BottomSheet} from './BottomSheet';
import {Button} from './Button';
import type {PickerProps} from './PickerProps';
import {Touchable} from './Touchable';

interface SheetPickerProps<Value extends string> extends PickerProps<Value> {
    displayedValue: string;
    children: ReactNode;
}

/** On iOS the picker is an always-open wheel, so it is shown in a sheet and applied with Done. */
export function SheetPicker<Value extends string>({
    label,
    options,
    value,
    onChange,
    isDisabled,
    testID,
    displayedValue,
    children,
}: SheetPickerProps<Value>) {
    const {colors} = useAppTheme();
    const [draftValue, setDraftValue] = useState<Value>();
    const closeSheet = () => setDraftValue(undefined);

    function openSheet() {
        Keyboard.dismiss();
        setDraftValue((options.find(option => option.value === value) ?? options[0])?.value);
    }

    function applyDraftValue() {
        if (draftValue !== undefined && draftValue !== value) {
            onChange(draftValue);
        }
        closeSheet();
    }

    return (
        <>
            <Touchable
                aria-label={label}
                aria-valuetext={displayedValue}
                isDisabled={isDisabled}
                onPress={openSheet}
                testID={testID}
                style={styles.touchable}>
                {children}
            </Touchable>
            <BottomSheet
                title={label}
                isVisible={draftValue !== undefined}
                onClose={closeSheet}
                footer={<Button label="Done" onPress={applyDraftValue} />}>
                <Picker<Value>
                    accessibilityLabel={label}
                    selectedValue={draftValue}
                    onValueChange={setDraftValue}
                    itemStyle={{color: colors.text, fontFamily: fontFamilies.medium}}>
                    {options.map(option => (
                        <Picker.Item key={option.value} label={option.label} value={option.value} />
                    ))}
                </Picker>
            </BottomSheet>
        </>
    );
}

const styles = StyleSheet.create({
    touchable: {borderRadius: radius.field},
});
