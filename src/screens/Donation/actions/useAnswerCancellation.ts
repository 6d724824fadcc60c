import {useConfirm} from '../../../components/useConfirm';
import type {Donation} from '../../../entities/Donation';
import {useOperationWithToast} from '../../shared/useOperationWithToast';

export function useAnswerCancellation() {
    const confirm = useConfirm();
    const {run, isPending} = useOperationWithToast('answerCancellation');

    async function acceptCancellation({id, title}: Donation): Promise<boolean> {
        const isConfirmed = await confirm({
            title: `Cancel ${title}?`,
            message: 'The pickup is called off, and everyone involved is told.',
            confirmLabel: 'Cancel donation',
            cancelLabel: 'Not now',
            isDestructive: true,
        });
        return isConfirmed && run({donationId: id, isAccepted: true}, 'Donation cancelled');
    }

    function declineCancellation({id}: Donation): Promise<boolean> {
        return run({donationId: id, isAccepted: false}, 'Pickup kept. We told the donor.');
    }

    return {acceptCancellation, declineCancellation, isPending};
}
