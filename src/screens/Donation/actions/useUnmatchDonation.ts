import {useConfirm} from '../../../components/useConfirm';
import type {Donation} from '../../../entities/Donation';
import {useOperationWithToast} from '../../shared/useOperationWithToast';

export function useUnmatchDonation() {
    const confirm = useConfirm();
    const {run, isPending} = useOperationWithToast('unmatchDonation');

    async function unmatchDonation({id, title, driverName}: Donation): Promise<boolean> {
        const driverSentence = driverName ? ` It comes off ${driverName}’s route.` : '';
        const isConfirmed = await confirm({
            title: `Unmatch ${title}?`,
            message: `It opens to other nonprofits again, and the donor is told.${driverSentence}`,
            confirmLabel: 'Unmatch',
            cancelLabel: 'Keep it',
            isDestructive: true,
        });
        return isConfirmed && run({donationId: id}, 'Donation unmatched');
    }

    return {unmatchDonation, isPending};
}
