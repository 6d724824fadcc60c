import {useState} from 'react';
import {FormProvider, useForm} from 'react-hook-form';
import {FormScreen} from '../../../components/FormScreen';
import {Notice} from '../../../components/Notice';
import {useToast} from '../../../components/useToast';
import {createSeriesDraft, parseSeriesDraft, type SeriesDraft} from '../../../domain/drafts/seriesDraft';
import type {DonationSeries, SeriesInput} from '../../../entities/DonationSeries';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {useNavigation} from '../../../navigation/useNavigation';
import {createRandomId} from '../../../utils/createRandomId';
import {getDeviceLocale} from '../../../utils/deviceLocale';
import {ControlledAddressField} from '../../Address/ControlledAddressField';
import {ConnectionBanner} from '../../shared/ConnectionBanner';
import {useOperationForm} from '../../shared/useOperationForm';
import {createDraftResolver} from '../form/createDraftResolver';
import {DetailFields} from '../form/DetailFields';
import {FoodFields} from '../form/FoodFields';
import {ScheduleFields} from './ScheduleFields';

export function SeriesForm({series}: {series?: DonationSeries}) {
    const user = useCurrentUser();
    const {close} = useNavigation();
    const showToast = useToast();
    const [seriesId] = useState(() => series?.id ?? createRandomId());
    const context = {unitSystem: user.preferences.unitSystem, locale: getDeviceLocale(), source: series};
    const [defaultValues] = useState(() => createSeriesDraft(user.address, context));
    const form = useForm<SeriesDraft, unknown, SeriesInput>({
        defaultValues,
        resolver: createDraftResolver(draft => parseSeriesDraft(draft, context)),
    });
    const submitProps = useOperationForm(form, {
        operation: 'saveSeries',
        buildInput: input => ({seriesId, series: input}),
        errorPrefix: 'series',
        onSuccess() {
            close();
            showToast(series ? 'Changes saved' : 'Weekly donation scheduled');
        },
    });

    return (
        <FormProvider {...form}>
            <FormScreen
                {...submitProps}
                banner={<ConnectionBanner />}
                submitLabel={series ? 'Save changes' : 'Start weekly donation'}>
                {series && series.postedDates.length > 0 && (
                    <Notice message="Changes also apply to posted dates that nobody has claimed. Claimed dates stay as they are." />
                )}
                <FoodFields />
                <ScheduleFields isNewSeries={!series} />
                <ControlledAddressField control={form.control} name="address" label="Pickup address" isLabelHidden />
                <DetailFields />
            </FormScreen>
        </FormProvider>
    );
}
