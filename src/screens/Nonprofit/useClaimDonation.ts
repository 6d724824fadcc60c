import {useToast} from '../../components/useToast';
import {useOperation} from '../../hooks/useOperation';
import {useNavigation} from '../../navigation/useNavigation';

/** Either outcome can unmount the caller before the reply arrives, so neither is reported through its state. */
export function useClaimDonation() {
    const {run, isPending} = useOperation('claimDonation');
    const {open} = useNavigation();
    const showToast = useToast();

    async function claimDonation(donationId: string) {
        const outcome = await run({donationId});
        if (outcome.status === 'succeeded') {
            open('Nonprofit/AssignDriver', {donationIds: [donationId]});
        } else if (outcome.status === 'failed') {
            showToast(outcome.error.details.userMessage, {tone: 'error'});
        }
    }

    return {claimDonation, isPending};
}
