import {useConfirm} from '../../../components/useConfirm';
import {getDonationDeadline} from '../../../domain/donationDeadline';
import type {Donation} from '../../../entities/Donation';
import {useOperationWithToast} from '../../shared/useOperationWithToast';

export function useUnmatchDonation() {
    const confirm = useConfirm();
    const {run, isPending} = useOperationWithToast('unmatchDonation');

    async function unmatchDonation(donation: Donation): Promise<boolean> {
        const {id, title, driverName} = donation;
        const outcome =
            Date.now() < getDonationDeadline(donation)
                ? 'It opens to other nonprofits again'
                : 'Its time has passed, so it expires';
        const driverSentence = driverName ? ` It comes off ${driverName}’s route.` : '';
        const isConfirmed = await confirm({
            title: `Unmatch ${title}?`,
            message: `${outcome}, and the donor is told.${driverSentence}`,
            confirmLabel: 'Unmatch',
            cancelLabel: 'Keep it',
            isDestructive: true,
        });
        return isConfirmed && run({donationId: id}, 'Donation unmatched');
    }

    return {unmatchDonation, isPending};
}
