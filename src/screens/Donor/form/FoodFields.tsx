import {useRef} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {CategoryTile} from '../../../components/CategoryTile';
import {ControlledSelectField} from '../../../components/ControlledSelectField';
import {ControlledTextField} from '../../../components/ControlledTextField';
import {Icon} from '../../../components/Icon';
import {createOptions} from '../../../components/Option';
import {Stack} from '../../../components/Stack';
import {getDefaultStorage, type FoodDraft} from '../../../domain/drafts/foodDraft';
import {CATEGORY_LABELS} from '../../../domain/labels';
import type {FoodCategory} from '../../../entities/Donation';
import {useAppTheme} from '../../../styles/theme';
import {radius} from '../../../styles/tokens';
import {AmountFields} from './AmountFields';

const CATEGORY_OPTIONS = createOptions(CATEGORY_LABELS);
const TILE_SIZE = 56;

/** Title, category, amount and storage. Render it inside a `FormProvider` whose values include a `FoodDraft`. */
export function FoodFields() {
    const {colors} = useAppTheme();
    const {control, getValues, setValue} = useFormContext<FoodDraft>();
    const category = useWatch({control, name: 'category'});
    // A prefilled storage that differs from its category's default was chosen in an earlier form.
    const isStorageChosen = useRef(category !== null && getValues('storage') !== getDefaultStorage(category));

    function preselectStorage(selectedCategory: FoodCategory) {
        if (!isStorageChosen.current) {
            setValue('storage', getDefaultStorage(selectedCategory), {shouldDirty: true});
        }
    }

    const categoryTile = category ? (
        <CategoryTile category={category} size={TILE_SIZE} />
    ) : (
        <View style={[styles.emptyTile, {backgroundColor: colors.surfaceVariant}]}>
            <Icon name="silverware-fork-knife" size={26} tone="secondary" />
        </View>
    );

    return (
        <>
            <Stack>
                <ControlledTextField
                    control={control}
                    name="title"
                    label="What are you giving?"
                    placeholder="Soup, bread, vegetables…"
                    autoCapitalize="sentences"
                    returnKeyType="done"
                />
                <ControlledSelectField
                    control={control}
                    name="category"
                    label="Category"
                    placeholder="Choose one"
                    options={CATEGORY_OPTIONS}
                    leading={categoryTile}
                    onChange={preselectStorage}
                />
            </Stack>
            <AmountFields onStorageChange={() => (isStorageChosen.current = true)} />
        </>
    );
}

const styles = StyleSheet.create({
    emptyTile: {
        width: TILE_SIZE,
        height: TILE_SIZE,
        borderRadius: radius.tile,
        alignItems: 'center',
        justifyContent: 'center',
    },
});
