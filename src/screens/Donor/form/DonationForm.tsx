import type {ReactNode} from 'react';
import {FormProvider} from 'react-hook-form';
import {FormScreen} from '../../../components/FormScreen';
import {ControlledAddressField} from '../../Address/ControlledAddressField';
import {ConnectionBanner} from '../../shared/ConnectionBanner';
import {DetailFields} from './DetailFields';
import {FoodFields} from './FoodFields';
import {PhotoFields} from './PhotoFields';
import {useDonationForm, type DonationSource} from './useDonationForm';
import {WindowFields} from './WindowFields';

interface DonationFormProps {
    source?: DonationSource;
    /** Disables saving and says why. The entered values stay, since the donation can become editable again. */
    lockMessage?: string | null;
    secondaryAction?: ReactNode;
}

export function DonationForm({source, lockMessage, secondaryAction}: DonationFormProps) {
    const {form, photoStore, submitForm, isSubmitting, submitError} = useDonationForm(source);

    return (
        <FormProvider {...form}>
            <FormScreen
                banner={<ConnectionBanner />}
                submitLabel={source?.isEdit ? 'Save changes' : 'Post donation'}
                onSubmit={submitForm}
                isSubmitting={isSubmitting}
                isSubmitDisabled={Boolean(lockMessage)}
                submitError={lockMessage ?? submitError}
                secondaryAction={secondaryAction}>
                <FoodFields />
                <WindowFields />
                <ControlledAddressField control={form.control} name="address" label="Pickup address" isLabelHidden />
                <PhotoFields store={photoStore} isDisabled={isSubmitting} />
                <DetailFields />
            </FormScreen>
        </FormProvider>
    );
}
