import {ChipGroup} from '../../../components/ChipGroup';
import {Field} from '../../../components/Field';
import {ListRow} from '../../../components/ListRow';
import {RowGroup} from '../../../components/RowGroup';
import {SelectField} from '../../../components/SelectField';
import type {AssignmentDate} from '../../../domain/assignmentDates';
import {formatDate} from '../../../domain/formatTime';
import type {IsoDate} from '../../../entities/fields';

const LABEL = 'Pickup day';
const MAX_CHIP_COUNT = 4;
/** Option values are strings, so this one represents the null date. */
const DEFAULT_DATES_VALUE = 'default';

interface RouteDateFieldProps {
    dates: AssignmentDate[];
    value: AssignmentDate;
    today: IsoDate;
    onChange: (date: AssignmentDate) => void;
}

export function RouteDateField({dates, value, today, onChange}: RouteDateFieldProps) {
    const formatLabel = (date: AssignmentDate) => (date === null ? 'Each on its own day' : formatDate(date, today));
    const choiceProps = {
        options: dates.map(date => ({value: date ?? DEFAULT_DATES_VALUE, label: formatLabel(date)})),
        value: value ?? DEFAULT_DATES_VALUE,
        onChange: (optionValue: string) => onChange(optionValue === DEFAULT_DATES_VALUE ? null : optionValue),
    };

    if (dates.length === 1) {
        return (
            <RowGroup>
                <ListRow title={LABEL} value={formatLabel(value)} />
            </RowGroup>
        );
    }
    if (dates.length > MAX_CHIP_COUNT) {
        return <SelectField label={LABEL} {...choiceProps} />;
    }
    return (
        <Field label={LABEL}>
            <ChipGroup accessibilityLabel={LABEL} {...choiceProps} />
        </Field>
    );
}
