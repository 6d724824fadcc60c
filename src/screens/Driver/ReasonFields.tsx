import {type Control, useController} from 'react-hook-form';
import {ControlledTextField} from '../../components/ControlledTextField';
import {Field} from '../../components/Field';
import {RadioCardGroup} from '../../components/RadioCardGroup';
import {ISSUE_REASON_LABELS} from '../../domain/labels';
import type {IssueReason} from '../../entities/Issue';
import {LIMITS} from '../../entities/limits';
import type {ReasonValues} from './useReasonForm';

interface ReasonFieldsProps<Output> {
    control: Control<ReasonValues, unknown, Output>;
    label: string;
    reasons: readonly IssueReason[];
}

export function ReasonFields<Output>({control, label, reasons}: ReasonFieldsProps<Output>) {
    const {field, fieldState} = useController({control, name: 'reason', rules: {deps: 'note'}});

    return (
        <>
            <Field label={label} error={fieldState.error?.message}>
                <RadioCardGroup
                    accessibilityLabel={label}
                    options={reasons.map(reason => ({value: reason, label: ISSUE_REASON_LABELS[reason]}))}
                    value={field.value}
                    onChange={field.onChange}
                />
            </Field>
            <ControlledTextField
                control={control}
                name="note"
                label={field.value === 'other' ? 'Note' : 'Note (optional)'}
                characterLimit={LIMITS.noteLength}
                multiline
            />
        </>
    );
}
