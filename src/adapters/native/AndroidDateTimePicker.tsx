import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent} from 'react';

import type {DateTimePickerProps} from '../DateTimePickerAdapter';
import {buildPickerLimits} from './buildPickerLimits';

/** Android has no combined picker, so `datetime` opens the date dialog and then the time dialog. */
export function AndroidDateTimePicker(props: DateTimePickerProps) {
    const {mode, value, timeZone, onConfirm, onDismiss} = props;
    const confirmValue = useEffectEvent((date: Date) => onConfirm(date.getTime()));
    const dismissPicker = useEffectEvent(() => onDismiss());

    const openPicker = useEffectEvent(() => {
        let openMode: 'date' | 'time' | null = null;

        function openDialog(dialogMode: 'date' | 'time', initialDate: Date) {
            openMode = dialogMode;
            DateTimePickerAndroid.open({
                ...buildPickerLimits(props),
                mode: dialogMode,
                value: initialDate,
                timeZoneName: timeZone,
                onValueChange(_event, date) {
                    if (mode === 'datetime' && dialogMode === 'date') {
                        openDialog('time', date);
                    } else {
                        openMode = null;
                        confirmValue(date);
                    }
                },
                onDismiss() {
                    openMode = null;
                    dismissPicker();
                },
                onError: () => dismissPicker(),
            });
        }

        openDialog(mode === 'time' ? 'time' : 'date', new Date(value));
        return () => {
            if (openMode) {
                DateTimePickerAndroid.dismiss(openMode);
            }
        };
    });

    // The dialog opens once. Opening it again on a render would discard the user's selection.
    useEffect(() => openPicker(), []);

    return null;
}
