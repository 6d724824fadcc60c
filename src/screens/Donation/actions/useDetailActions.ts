import type {DonationAction} from '../../../domain/donationActions';
import {FINAL_STATUSES} from '../../../entities/Donation';
import {useNavigation} from '../../../navigation/useNavigation';
import {useClaimDonation} from '../../Nonprofit/useClaimDonation';
import type {DonationDetail} from '../useDonationDetail';
import type {DetailAction} from './DetailAction';
import {useCancelDonation} from './useCancelDonation';
import {useResendDriver} from './useResendDriver';
import {useUnmatchDonation} from './useUnmatchDonation';

/** A button for each allowed transition, apart from those of a stop and of a cancellation request. */
function useTransitionActions({donation, allowedActions, isQueued}: DonationDetail): DetailAction[] {
    const {open, close} = useNavigation();
    const claim = useClaimDonation();
    const cancel = useCancelDonation();
    const unmatch = useUnmatchDonation();
    const resend = useResendDriver();
    const donationId = donation.id;
    const openAssignDriver = () => open('Nonprofit/AssignDriver', {donationIds: [donationId]});
    const openConfirmReceipt = () => open('Donation/ConfirmReceipt', {donationId});

    const buttons: Partial<Record<DonationAction, DetailAction>> = {
        edit: {
            label: 'Edit',
            icon: 'pencil-outline',
            emphasis: 'primary',
            onPress: () => open('Donor/DonationForm', {donationId}),
        },
        cancel: {
            label: 'Cancel donation',
            emphasis: 'destructive',
            isLoading: cancel.isPending,
            onPress: () => void cancel.cancelDonation(donation),
        },
        requestCancellation: {
            label: 'Ask to cancel',
            emphasis: 'destructive',
            onPress: () => open('Donation/RequestCancellation', {donationId}),
        },
        claim: {
            label: 'Claim',
            emphasis: 'primary',
            isLoading: claim.isPending,
            onPress: () => void claim.claimDonation(donationId),
        },
        assignDriver: {label: 'Assign driver', icon: 'truck-outline', emphasis: 'primary', onPress: openAssignDriver},
        changeDriver: {label: 'Change driver', icon: 'swap-horizontal', emphasis: 'primary', onPress: openAssignDriver},
        unmatch: {
            label: 'Unmatch',
            emphasis: 'destructive',
            isLoading: unmatch.isPending,
            onPress: () => void unmatch.unmatchDonation(donation).then(isUnmatched => isUnmatched && close()),
        },
        confirmReceipt: {label: 'Confirm receipt', icon: 'check', emphasis: 'primary', onPress: openConfirmReceipt},
        resendDriver: {
            label: 'Send the driver again',
            emphasis: 'secondary',
            isLoading: resend.isPending,
            onPress: () => void resend.resendDriver(donation),
        },
        correctReceipt: {label: 'Correct amount', icon: 'scale', emphasis: 'secondary', onPress: openConfirmReceipt},
        handBack: {
            label: 'Hand back this pickup',
            emphasis: 'destructive',
            onPress: () => open('Driver/HandBack', {donationId}),
        },
    };

    // A queued entry has already moved the donation on, although the stored status does not show it yet.
    return isQueued ? [] : allowedActions.flatMap(action => buttons[action] ?? []);
}

/** These follow the driver's next stop instead of the stored status, so that they work offline. */
function useStopActions({nextStop}: DonationDetail): DetailAction[] {
    const {open} = useNavigation();
    if (!nextStop) {
        return [];
    }
    const {id: stopId, routeId, kind} = nextStop;
    return [
        {
            label: kind === 'pickup' ? 'Mark picked up' : 'Mark delivered',
            icon: 'camera',
            emphasis: 'primary',
            onPress: () => open('Driver/CompleteStop', {routeId, stopId}),
        },
        {
            label: 'Report an issue',
            icon: 'alert-outline',
            emphasis: 'secondary',
            onPress: () => open('Driver/ReportIssue', {routeId, stopId}),
        },
    ];
}

function useFollowUpActions({donation, relation, status}: DonationDetail): DetailAction[] {
    const {open} = useNavigation();
    const actions: DetailAction[] = [];
    if (relation === 'donor' && FINAL_STATUSES.includes(status)) {
        actions.push({
            label: 'Donate again',
            icon: 'repeat',
            emphasis: 'primary',
            onPress: () => open('Donor/DonationForm', {copyFromDonationId: donation.id}),
        });
    }
    if ((relation === 'donor' || relation === 'staff') && status === 'delivered') {
        actions.push({
            label: 'View receipt',
            icon: 'receipt-text-outline',
            emphasis: 'primary',
            onPress: () => open('Impact/Receipt', {donationId: donation.id}),
        });
    }
    return actions;
}

export function useDetailActions(detail: DonationDetail) {
    const actions = [...useStopActions(detail), ...useFollowUpActions(detail), ...useTransitionActions(detail)];
    const primaryAction = actions.find(({emphasis}) => emphasis === 'primary');
    return {primaryAction, otherActions: actions.filter(action => action !== primaryAction)};
}
