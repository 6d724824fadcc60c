import DateTimePicker from '@react-native-community/datetimepicker';
import {useState} from 'react';
import {StyleSheet} from 'react-native';

import {useAppTheme} from '../../styles/theme';
import type {DateTimePickerProps} from '../DateTimePickerAdapter';
import {DateTimePickerSheet} from '../shared/DateTimePickerSheet';
import {buildPickerLimits} from './buildPickerLimits';

export function IosDateTimePicker(props: DateTimePickerProps) {
    const {title, mode, value, timeZone, minimum = -Infinity, maximum = Infinity, onConfirm, onDismiss} = props;
    const {colors, dark} = useAppTheme();
    // The wheels show an out-of-range value at the nearest limit without reporting a change.
    const [draftDate, setDraftDate] = useState(new Date(Math.max(minimum, Math.min(maximum, value))));

    return (
        <DateTimePickerSheet title={title} onConfirm={() => onConfirm(draftDate.getTime())} onDismiss={onDismiss}>
            <DateTimePicker
                {...buildPickerLimits(props)}
                mode={mode}
                display={mode === 'date' ? 'inline' : 'spinner'}
                value={draftDate}
                timeZoneName={timeZone}
                themeVariant={dark ? 'dark' : 'light'}
                accentColor={colors.primary}
                style={styles.picker}
                onValueChange={(_event, date) => setDraftDate(date)}
            />
        </DateTimePickerSheet>
    );
}

const styles = StyleSheet.create({
    picker: {alignSelf: 'center'},
});
