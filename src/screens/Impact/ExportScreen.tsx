import {useState} from 'react';
import {Field} from '../../components/Field';
import {FormScreen} from '../../components/FormScreen';
import {RadioCardGroup} from '../../components/RadioCardGroup';
import {getMonthRange, toIsoMonth, type DateRange} from '../../domain/records/recordDates';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useToday} from '../../hooks/useToday';
import {ConnectionBanner} from '../shared/ConnectionBanner';
import {ExportProgress} from './export/ExportProgress';
import {RangeFields} from './export/RangeFields';
import {useCsvExport, type ExportKind} from './export/useCsvExport';

function listKindOptions(partnerNoun: string) {
    return [
        {
            value: 'deliveries',
            label: 'Every delivery',
            description: `One row each, with the ${partnerNoun}, food, amount and weight`,
            icon: 'format-list-bulleted',
        },
        {
            value: 'monthly-weight',
            label: 'Monthly weight',
            description: `Pounds and kilograms per ${partnerNoun} per month`,
            icon: 'weight',
        },
    ] as const;
}

export function ExportScreen() {
    const {role} = useCurrentUser();
    const today = useToday();
    const [kind, setKind] = useState<ExportKind>('deliveries');
    const [range, setRange] = useState(() => getMonthRange(toIsoMonth(today)));
    const {startExport, cancelExport, isRunning, progress, errorMessage, clearError} = useCsvExport();
    const rangeError = range.lastDate < range.firstDate ? 'The last day can’t be before the first.' : undefined;

    function changeRange(newRange: DateRange) {
        setRange(newRange);
        clearError();
    }

    return (
        <FormScreen
            banner={<ConnectionBanner />}
            submitLabel="Export CSV"
            submitIcon="export-variant"
            isSubmitting={isRunning}
            submitError={errorMessage}
            secondaryAction={isRunning && <ExportProgress progress={progress} onCancel={cancelExport} />}
            onSubmit={() => (rangeError ? undefined : startExport(kind, range))}>
            <Field label="What do you need?">
                <RadioCardGroup
                    accessibilityLabel="Contents"
                    options={listKindOptions(role === 'donor' ? 'nonprofit' : 'donor')}
                    value={kind}
                    onChange={setKind}
                />
            </Field>
            <RangeFields range={range} today={today} error={rangeError} onChange={changeRange} />
        </FormScreen>
    );
}
