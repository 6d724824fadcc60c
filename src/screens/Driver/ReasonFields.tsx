import {zodResolver} from '@hookform/resolvers/zod';
import {type Control, useController, useForm} from 'react-hook-form';
import {z} from 'zod';
import {ControlledTextField} from '../../components/ControlledTextField';
import {Field} from '../../components/Field';
import {RadioCardGroup} from '../../components/RadioCardGroup';
import {ISSUE_REASON_LABELS} from '../../domain/labels';
import {buildTextSchema} from '../../entities/fields';
import type {IssueReason} from '../../entities/Issue';
import {LIMITS} from '../../entities/limits';

type ReasonValues = {reason: IssueReason | null; note: string};

export function useReasonForm<Reason extends IssueReason>(reasons: readonly Reason[]) {
    const schema = z
        .object({
            reason: z.custom<IssueReason | null>().transform((value, context): Reason => {
                const reason = reasons.find(candidate => candidate === value);
                if (!reason) {
                    context.addIssue('Choose a reason.');
                    return z.NEVER;
                }
                return reason;
            }),
            note: buildTextSchema(LIMITS.noteLength),
        })
        .refine(({reason, note}) => reason !== 'other' || note !== '', {
            path: ['note'],
            error: 'Say what happened, so your team knows what to do.',
        });

    return useForm<ReasonValues, unknown, {reason: Reason; note: string}>({
        resolver: zodResolver(schema),
        defaultValues: {reason: null, note: ''},
    });
}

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
