import {DonationForm} from './form/DonationForm';
import {PrefilledDonationForm} from './form/PrefilledDonationForm';

export type DonationFormScreenProps = {donationId?: string; copyFromDonationId?: string};

export function DonationFormScreen({donationId, copyFromDonationId}: DonationFormScreenProps) {
    const sourceId = donationId ?? copyFromDonationId;

    return sourceId ? <PrefilledDonationForm donationId={sourceId} isEdit={Boolean(donationId)} /> : <DonationForm />;
}
