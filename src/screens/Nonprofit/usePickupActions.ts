import type {ButtonAction} from '../../components/Button';
import type {Donation} from '../../entities/Donation';
import {useNavigation} from '../../navigation/useNavigation';
import {useUnmatchDonation} from '../Donation/actions/useUnmatchDonation';

/** The buttons that the Pickups rows and the Needs attention rows share. */
export function usePickupActions(donation: Donation) {
    const {open} = useNavigation();
    const {unmatchDonation, isPending} = useUnmatchDonation();
    const {id: donationId, title, status} = donation;

    return {
        assignDriver: {
            label: status === 'assigned' ? 'Change driver' : 'Assign driver',
            onPress: () => open('Nonprofit/AssignDriver', {donationIds: [donationId]}),
        },
        unmatch: {label: 'Unmatch', isLoading: isPending, onPress: () => void unmatchDonation(donation)},
        confirmReceipt: {
            label: 'Confirm receipt',
            accessibilityLabel: `Confirm receipt of ${title}`,
            onPress: () => open('Donation/ConfirmReceipt', {donationId}),
        },
    } satisfies Record<string, ButtonAction>;
}
