import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {ControlledTextField} from '../../components/ControlledTextField';
import {FormScreen} from '../../components/FormScreen';
import {Text} from '../../components/Text';
import {useToast} from '../../components/useToast';
import type {Donation} from '../../entities/Donation';
import {LIMITS} from '../../entities/limits';
import {donationOperationSchemas} from '../../entities/operations/donationOperations';
import {useNavigation} from '../../navigation/useNavigation';
import {ConnectionBanner} from '../shared/ConnectionBanner';
import {useOperationForm} from '../shared/useOperationForm';
import {DonationLoader} from './DonationLoader';
import {DonationSummaryCard} from './DonationSummaryCard';

const formSchema = donationOperationSchemas.requestCancellation.pick({note: true});

export function RequestCancellationScreen({donationId}: {donationId: string}) {
    return <DonationLoader donationId={donationId}>{donation => <RequestForm donation={donation} />}</DonationLoader>;
}

function RequestForm({donation}: {donation: Donation}) {
    const {close} = useNavigation();
    const showToast = useToast();
    const form = useForm({resolver: zodResolver(formSchema), defaultValues: {note: ''}});
    const formProps = useOperationForm(form, {
        operation: 'requestCancellation',
        buildInput: ({note}) => ({donationId: donation.id, note}),
        onSuccess() {
            showToast('Request sent');
            close();
        },
    });

    return (
        <FormScreen {...formProps} banner={<ConnectionBanner />} submitLabel="Send request">
            <DonationSummaryCard donation={donation} />
            <Text tone="secondary">
                We’ll tell the nonprofit and the driver right away. The pickup stays on until the nonprofit accepts.
            </Text>
            <ControlledTextField
                control={form.control}
                name="note"
                label="What changed? (optional)"
                characterLimit={LIMITS.noteLength}
                multiline
            />
        </FormScreen>
    );
}
