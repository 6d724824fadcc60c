import {zodResolver} from '@hookform/resolvers/zod';
import {useEffect} from 'react';
import {useForm} from 'react-hook-form';
import {z} from 'zod';
import {FormScreen} from '../../components/FormScreen';
import {useToast} from '../../components/useToast';
import {getEffectiveMeasurement} from '../../domain/measurements';
import type {Donation} from '../../entities/Donation';
import {useNavigation} from '../../navigation/useNavigation';
import {ConnectionBanner} from '../shared/ConnectionBanner';
import {MeasurementFields} from '../shared/MeasurementFields';
import {useMeasurementField} from '../shared/useMeasurementField';
import {useOperationForm} from '../shared/useOperationForm';
import {DonationLoader} from './DonationLoader';
import {DonationSummaryCard} from './DonationSummaryCard';

export function ConfirmReceiptScreen({donationId}: {donationId: string}) {
    return <DonationLoader donationId={donationId}>{donation => <ReceiptForm donation={donation} />}</DonationLoader>;
}

function ReceiptForm({donation}: {donation: Donation}) {
    const {close, setTitle} = useNavigation();
    const showToast = useToast();
    const isCorrection = donation.status === 'delivered';
    // The driver's reading was taken at pickup, so it is not offered as the temperature at receipt.
    const {schema, defaultValue} = useMeasurementField(donation.unit, {
        ...getEffectiveMeasurement(donation),
        temperatureC: donation.received?.temperatureC ?? null,
    });
    const form = useForm({
        resolver: zodResolver(z.object({measurement: schema})),
        defaultValues: {measurement: defaultValue},
    });
    const formProps = useOperationForm(form, {
        operation: 'confirmReceipt',
        buildInput: ({measurement}) => ({donationId: donation.id, measurement}),
        onSuccess() {
            showToast(isCorrection ? 'Amount saved' : 'Receipt confirmed');
            close();
        },
    });

    useEffect(() => setTitle(isCorrection ? 'Correct amount' : 'Confirm receipt'), [isCorrection, setTitle]);

    return (
        <FormScreen
            {...formProps}
            banner={<ConnectionBanner />}
            submitLabel={isCorrection ? 'Save' : 'Confirm receipt'}>
            <DonationSummaryCard donation={donation} />
            <MeasurementFields
                control={form.control}
                food={donation}
                amountLabel="Amount received"
                amountHint="Receipts and impact totals use this amount."
            />
        </FormScreen>
    );
}
