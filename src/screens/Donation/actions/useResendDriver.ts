import type {Donation} from '../../../entities/Donation';
import {useOperationWithToast} from '../../shared/useOperationWithToast';

export function useResendDriver() {
    const {run, isPending} = useOperationWithToast('resendDriver');

    function resendDriver({id}: Donation): Promise<boolean> {
        return run({donationId: id}, 'The dropoff is back on the driver’s route');
    }

    return {resendDriver, isPending};
}
