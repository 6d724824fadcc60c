import {useFormContext, useFormState, useWatch} from 'react-hook-form';
import {ChipGroup} from '../../../components/ChipGroup';
import {Field} from '../../../components/Field';
import {createOptions} from '../../../components/Option';
import {RowGroup} from '../../../components/RowGroup';
import {Stack} from '../../../components/Stack';
import type {DonationDraft} from '../../../domain/drafts/donationDraft';
import {
    getSelectedPreset,
    moveWindowStart,
    resolveTimes,
    selectPreset,
    type TimesDraft,
} from '../../../domain/drafts/timesDraft';
import {formatDayAndTime} from '../../../domain/formatTime';
import {toIsoDate} from '../../../domain/routeDates';
import {toZonedTime} from '../../../domain/toZonedTime';
import {WINDOW_PRESET_LABELS} from '../../../domain/windowPresets';
import type {DonationTimes} from '../../../entities/Donation';
import {useNow} from '../../../hooks/useNow';
import {TimeRow} from '../../shared/TimeRow';

const PRESET_OPTIONS = createOptions(WINDOW_PRESET_LABELS);
const TIME_FIELDS = ['windowStart', 'windowEnd', 'bestBefore'] as const;

export function WindowFields() {
    const {control, getValues, setValue, trigger} = useFormContext<DonationDraft>();
    useWatch({control, name: [...TIME_FIELDS, 'preset', 'presetSelectedAt', 'address']});
    const {errors} = useFormState({control, name: TIME_FIELDS});
    const now = useNow();
    const draft = getValues();
    const {timeZone} = draft.address;
    const times = resolveTimes(draft, timeZone, now);
    const isStartingNow = draft.windowStart === null && times.windowStart <= now;

    function changeTimes(changes: Partial<TimesDraft>) {
        for (const [name, value] of Object.entries(changes)) {
            setValue(name as keyof TimesDraft, value, {shouldDirty: true});
        }
        void trigger(TIME_FIELDS);
    }

    function getRowProps(name: keyof DonationTimes) {
        return {
            mode: 'datetime',
            timeZone,
            minimum: toZonedTime(toIsoDate(now, timeZone), 0, timeZone),
            value: times[name],
            valueText: formatDayAndTime(times[name], timeZone, now),
            onConfirm: (time: number) => changeTimes({[name]: time}),
        } as const;
    }

    return (
        <Field label="When can it be picked up?" error={TIME_FIELDS.map(name => errors[name]?.message).find(Boolean)}>
            <Stack gap="sm">
                <ChipGroup
                    accessibilityLabel="Pickup window"
                    options={PRESET_OPTIONS}
                    value={getSelectedPreset(draft)}
                    onChange={preset => changeTimes(selectPreset(preset, Date.now()))}
                />
                <RowGroup>
                    <TimeRow
                        {...getRowProps('windowStart')}
                        {...(isStartingNow && {valueText: 'Now'})}
                        title="From"
                        onConfirm={time => changeTimes(moveWindowStart(draft, time, timeZone, now))}
                    />
                    <TimeRow {...getRowProps('windowEnd')} title="Until" />
                    <TimeRow {...getRowProps('bestBefore')} title="Best before" />
                </RowGroup>
            </Stack>
        </Field>
    );
}
