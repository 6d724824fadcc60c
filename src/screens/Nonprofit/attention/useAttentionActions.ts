import type {ButtonAction} from '../../../components/Button';
import {isActionAllowed} from '../../../domain/donationActions';
import type {AttentionReason} from '../../../domain/listAttentionItems';
import type {Donation} from '../../../entities/Donation';
import type {EpochMs} from '../../../entities/fields';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {useAnswerCancellation} from '../../Donation/actions/useAnswerCancellation';
import {useResendDriver} from '../../Donation/actions/useResendDriver';
import {usePickupActions} from '../usePickupActions';
import {useCallDriverAction} from './useCallDriverAction';

/** The action that most likely resolves `reasons`, and an alternative. */
export function useAttentionActions(
    donation: Donation,
    reasons: AttentionReason[],
    now: EpochMs,
): [ButtonAction, ButtonAction?] {
    const user = useCurrentUser();
    const {assignDriver, unmatch, confirmReceipt} = usePickupActions(donation);
    const callDriver = useCallDriverAction(donation.driverId);
    const {acceptCancellation, declineCancellation, isPending: isAnswering} = useAnswerCancellation();
    const {resendDriver, isPending: isResending} = useResendDriver();

    if (reasons.includes('cancellation_requested')) {
        return [
            {label: 'Accept', isLoading: isAnswering, onPress: () => void acceptCancellation(donation)},
            {label: 'Keep pickup', onPress: () => void declineCancellation(donation)},
        ];
    }
    if (donation.status === 'picked_up') {
        const resend = {label: 'Send again', isLoading: isResending, onPress: () => void resendDriver(donation)};
        const canResend = donation.driverId !== null && isActionAllowed('resendDriver', donation, user, now);
        return canResend ? [resend, confirmReceipt] : [confirmReceipt, callDriver];
    }
    if (reasons.includes('past_best_before')) {
        return [unmatch, callDriver ?? assignDriver];
    }
    return callDriver ? [callDriver, assignDriver] : [assignDriver, unmatch];
}
