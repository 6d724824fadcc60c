import {ChipGroup} from '../../../components/ChipGroup';
import {Field} from '../../../components/Field';
import {RowGroup} from '../../../components/RowGroup';
import {Stack} from '../../../components/Stack';
import {formatRecordDate, listRangePresets, type DateRange} from '../../../domain/records/recordDates';
import {toIsoDate} from '../../../domain/routeDates';
import {toZonedTime} from '../../../domain/toZonedTime';
import type {IsoDate} from '../../../entities/fields';
import {TimeRow} from '../../shared/TimeRow';

// The picker works with instants. In a fixed zone, each calendar day maps to one and back.
const PICKER_TIME_ZONE = 'UTC';
const NOON_MINUTE = 12 * 60;

function DateRow({title, date, onChange}: {title: string; date: IsoDate; onChange(date: IsoDate): void}) {
    return (
        <TimeRow
            title={title}
            mode="date"
            timeZone={PICKER_TIME_ZONE}
            value={toZonedTime(date, NOON_MINUTE, PICKER_TIME_ZONE)}
            valueText={formatRecordDate(date)}
            onConfirm={time => onChange(toIsoDate(time, PICKER_TIME_ZONE))}
        />
    );
}

interface RangeFieldsProps {
    range: DateRange;
    today: IsoDate;
    error: string | undefined;
    onChange(range: DateRange): void;
}

export function RangeFields({range, today, error, onChange}: RangeFieldsProps) {
    const presets = listRangePresets(today);
    const selected = presets.find(
        ({range: {firstDate, lastDate}}) => firstDate === range.firstDate && lastDate === range.lastDate,
    );

    return (
        <Field label="Which days?" error={error}>
            <Stack>
                <ChipGroup
                    accessibilityLabel="Period"
                    options={presets.map(({label}) => ({value: label, label}))}
                    value={selected?.label}
                    onChange={label => onChange(presets.find(preset => preset.label === label)?.range ?? range)}
                />
                <RowGroup>
                    <DateRow
                        title="From"
                        date={range.firstDate}
                        onChange={firstDate => onChange({...range, firstDate})}
                    />
                    <DateRow title="To" date={range.lastDate} onChange={lastDate => onChange({...range, lastDate})} />
                </RowGroup>
            </Stack>
        </Field>
    );
}
