import {useNavigation} from '../../navigation/useNavigation';
import {useOperationWithToast} from '../shared/useOperationWithToast';

/** Either outcome can unmount the caller before the reply arrives, so neither is reported through its state. */
export function useClaimDonation() {
    const {run, isPending} = useOperationWithToast('claimDonation');
    const {open} = useNavigation();

    async function claimDonation(donationId: string) {
        if (await run({donationId})) {
            open('Nonprofit/AssignDriver', {donationIds: [donationId]});
        }
    }

    return {claimDonation, isPending};
}
