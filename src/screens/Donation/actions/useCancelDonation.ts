import {useConfirm} from '../../../components/useConfirm';
import type {Donation} from '../../../entities/Donation';
import {useOperationWithToast} from '../../shared/useOperationWithToast';

export function useCancelDonation() {
    const confirm = useConfirm();
    const {run, isPending} = useOperationWithToast('cancelDonation');

    async function cancelDonation({id, organization}: Donation): Promise<boolean> {
        const isConfirmed = await confirm({
            title: 'Cancel this donation?',
            message: organization
                ? `We’ll tell ${organization.name} not to come.`
                : 'Nonprofits will no longer see it.',
            confirmLabel: 'Cancel donation',
            cancelLabel: 'Keep it',
            isDestructive: true,
        });
        return isConfirmed && run({donationId: id}, 'Donation cancelled');
    }

    return {cancelDonation, isPending};
}
