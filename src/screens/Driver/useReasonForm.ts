import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {z} from 'zod';
import {buildTextSchema} from '../../entities/fields';
import type {IssueReason} from '../../entities/Issue';
import {LIMITS} from '../../entities/limits';

export type ReasonValues = {reason: IssueReason | null; note: string};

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
