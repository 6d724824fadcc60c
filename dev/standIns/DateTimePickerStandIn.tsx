import {DateTime} from 'luxon';
import {useState} from 'react';

import type {DateTimePickerProps} from '../../src/adapters/DateTimePickerAdapter';
import {DateTimePickerSheet} from '../../src/adapters/shared/DateTimePickerSheet';
import {useAppTheme} from '../../src/styles/theme';
import {radius, sizes, spacing} from '../../src/styles/tokens';
import {fontFamilies} from '../../src/styles/typography';

/** Like Android's picker, it does not limit the time of day. */
export function DateTimePickerStandIn(props: DateTimePickerProps) {
    const {title, mode, value, timeZone, minimum, maximum, onConfirm, onDismiss} = props;
    const {colors, dark} = useAppTheme();
    const formatInstant = (instant: number, format = 'yyyy-MM-dd') =>
        DateTime.fromMillis(instant, {zone: timeZone}).toFormat(format);
    const [date, setDate] = useState(formatInstant(value));
    const [time, setTime] = useState(formatInstant(value, 'HH:mm'));

    function confirmValue() {
        const dateTime = DateTime.fromISO(`${date}T${time}`, {zone: timeZone});
        if (dateTime.isValid) {
            onConfirm(dateTime.toMillis());
        }
    }

    const inputStyle = {
        height: sizes.control,
        padding: `0 ${spacing.lg}px`,
        border: `1px solid ${colors.outline}`,
        borderRadius: radius.field,
        background: colors.surface,
        color: colors.text,
        colorScheme: dark ? 'dark' : 'light',
        font: `16px ${fontFamilies.medium}`,
    };

    return (
        <DateTimePickerSheet title={title} onConfirm={confirmValue} onDismiss={onDismiss}>
            {mode !== 'time' && (
                <input
                    type="date"
                    aria-label="Date"
                    value={date}
                    min={minimum === undefined ? undefined : formatInstant(minimum)}
                    max={maximum === undefined ? undefined : formatInstant(maximum)}
                    style={inputStyle}
                    onChange={event => setDate(event.target.value)}
                />
            )}
            {mode !== 'date' && (
                <input
                    type="time"
                    aria-label="Time"
                    value={time}
                    style={inputStyle}
                    onChange={event => setTime(event.target.value)}
                />
            )}
        </DateTimePickerSheet>
    );
}
