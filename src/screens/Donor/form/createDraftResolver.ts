import type {FieldErrors, FieldValues, Resolver} from 'react-hook-form';
import type {DraftResult} from '../../../domain/drafts/foodDraft';

/** Adapts a draft parser to react-hook-form. */
export function createDraftResolver<Draft extends FieldValues, Input>(
    parseDraft: (draft: Draft) => DraftResult<Input>,
): Resolver<Draft, unknown, Input> {
    return draft => {
        const result = parseDraft(draft);
        if (!result.errors) {
            return {values: result.input, errors: {}};
        }
        const entries = Object.entries(result.errors).map(([name, message]) => [name, {type: 'validate', message}]);
        return {values: {}, errors: Object.fromEntries(entries) as FieldErrors<Draft>};
    };
}
