import {useController, useFormContext} from 'react-hook-form';
import {ControlledTextField} from '../../../components/ControlledTextField';
import {Field} from '../../../components/Field';
import {MultiChipGroup} from '../../../components/MultiChipGroup';
import {createOptions} from '../../../components/Option';
import type {FoodDraft} from '../../../domain/drafts/foodDraft';
import {ALLERGEN_LABELS} from '../../../domain/labels';
import {LIMITS} from '../../../entities/limits';

const ALLERGEN_OPTIONS = createOptions(ALLERGEN_LABELS);

/** Allergens and notes, both optional. */
export function DetailFields() {
    const {control} = useFormContext<FoodDraft>();
    const {field} = useController({control, name: 'allergens'});

    return (
        <>
            <Field
                label="Does it contain allergens?"
                hint={field.value.length === 0 ? 'With none selected, nonprofits see “Not stated”.' : undefined}>
                <MultiChipGroup
                    accessibilityLabel="Allergens"
                    options={ALLERGEN_OPTIONS}
                    values={field.value}
                    onChange={field.onChange}
                />
            </Field>
            <ControlledTextField
                control={control}
                name="notes"
                label="Notes"
                placeholder="How it’s packed, when it was made…"
                hint="Nearby nonprofits can read this."
                characterLimit={LIMITS.noteLength}
                multiline
            />
        </>
    );
}
