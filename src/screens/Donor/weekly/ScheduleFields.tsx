import {useController, useWatch} from 'react-hook-form';
import {Field} from '../../../components/Field';
import {MultiChipGroup} from '../../../components/MultiChipGroup';
import {RowGroup} from '../../../components/RowGroup';
import {SelectField} from '../../../components/SelectField';
import {toEndMinute, type SeriesDraft} from '../../../domain/drafts/seriesDraft';
import {MINUTE_MS} from '../../../domain/durations';
import {formatWallClockMinute, formatWeekday, ISO_WEEKDAYS} from '../../../domain/formatSchedule';
import {formatWindow} from '../../../domain/formatTime';
import {isPostable, listOccurrences} from '../../../domain/seriesSchedule';
import {MINUTES_PER_DAY} from '../../../entities/DonationSeries';
import {useNow} from '../../../hooks/useNow';
import {TimeRow} from '../../shared/TimeRow';

const WEEKDAY_OPTIONS = ISO_WEEKDAYS.map(weekday => ({value: String(weekday), label: formatWeekday(weekday, 'short')}));

const BEST_BEFORE_OPTIONS = [
    {minutes: 0, label: 'When the pickup window ends'},
    {minutes: 4 * 60, label: '4 hours later'},
    {minutes: 12 * 60, label: '12 hours later'},
    {minutes: MINUTES_PER_DAY, label: '1 day later'},
    {minutes: 2 * MINUTES_PER_DAY, label: '2 days later'},
    {minutes: 3 * MINUTES_PER_DAY, label: '3 days later'},
    {minutes: 7 * MINUTES_PER_DAY, label: '1 week later'},
    {minutes: 30 * MINUTES_PER_DAY, label: '30 days later'},
].map(({minutes, label}) => ({value: String(minutes), label}));

// A weekly time has no date, so the picker works on a day in UTC, where daylight saving skips no time.
const PICKER_DAY_START = Date.UTC(2024, 0, 1);

function getRowProps(minute: number, onChange: (minuteOfDay: number) => void) {
    return {
        mode: 'time',
        timeZone: 'UTC',
        value: PICKER_DAY_START + minute * MINUTE_MS,
        valueText: formatWallClockMinute(minute) + (minute >= MINUTES_PER_DAY ? ', next day' : ''),
        onConfirm: (time: number) => onChange(Math.floor(time / MINUTE_MS) % MINUTES_PER_DAY),
    } as const;
}

export function ScheduleFields({isNewSeries}: {isNewSeries: boolean}) {
    const now = useNow();
    const address = useWatch<SeriesDraft, 'address'>({name: 'address'});
    const weekdays = useController<SeriesDraft, 'weekdays'>({name: 'weekdays'});
    const start = useController<SeriesDraft, 'startMinute'>({name: 'startMinute'});
    const end = useController<SeriesDraft, 'endMinute'>({name: 'endMinute'});
    const offset = useController<SeriesDraft, 'bestBeforeOffsetMinutes'>({name: 'bestBeforeOffsetMinutes'});
    const schedule = {
        address,
        weekdays: weekdays.field.value,
        startMinute: start.field.value,
        endMinute: end.field.value,
        bestBeforeOffsetMinutes: offset.field.value,
    };
    const [firstOccurrence] = isNewSeries
        ? listOccurrences(schedule, now, 1, occurrence => isPostable(occurrence, now))
        : [];

    function moveWindow(startMinute: number) {
        start.field.onChange(startMinute);
        end.field.onChange(startMinute + schedule.endMinute - schedule.startMinute);
    }

    function changeEnd(minuteOfDay: number) {
        end.field.onChange(toEndMinute(minuteOfDay, schedule.startMinute));
    }

    return (
        <>
            <Field label="Which days?" error={weekdays.fieldState.error?.message}>
                <MultiChipGroup
                    accessibilityLabel="Pickup days"
                    options={WEEKDAY_OPTIONS}
                    values={schedule.weekdays.map(String)}
                    onChange={values => weekdays.field.onChange(values.map(Number))}
                />
            </Field>
            <Field
                label="When can it be picked up?"
                hint={firstOccurrence && `First pickup: ${formatWindow({...firstOccurrence, ...address}, now)}`}
                error={end.fieldState.error?.message}>
                <RowGroup>
                    <TimeRow title="From" {...getRowProps(schedule.startMinute, moveWindow)} />
                    <TimeRow title="Until" {...getRowProps(schedule.endMinute, changeEnd)} />
                </RowGroup>
            </Field>
            <SelectField
                label="Best before"
                options={BEST_BEFORE_OPTIONS}
                value={String(schedule.bestBeforeOffsetMinutes)}
                onChange={value => offset.field.onChange(Number(value))}
                error={offset.fieldState.error?.message}
            />
        </>
    );
}
