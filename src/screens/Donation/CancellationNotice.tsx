import {Notice} from '../../components/Notice';
import {useNavigation} from '../../navigation/useNavigation';
import {useAnswerCancellation} from './actions/useAnswerCancellation';
import type {DonationDetail} from './useDonationDetail';

export function CancellationNotice({detail, note}: {detail: DonationDetail; note: string}) {
    const {donation, relation, allowedActions} = detail;
    const {acceptCancellation, declineCancellation} = useAnswerCancellation();
    const {close} = useNavigation();
    const organizationName = donation.organization?.name ?? 'the nonprofit';

    if (relation === 'donor') {
        return (
            <Notice tone="warning" title="You asked to cancel" message={`Waiting for ${organizationName} to answer.`} />
        );
    }
    const answerActions = {
        action: {label: 'Accept', onPress: () => void acceptCancellation(donation).then(isDone => isDone && close())},
        secondaryAction: {label: 'Keep pickup', onPress: () => void declineCancellation(donation)},
    };
    return (
        <Notice
            tone="warning"
            title="The donor asked to cancel"
            message={note ? `“${note}”` : 'They gave no reason.'}
            {...(allowedActions.includes('answerCancellation') && answerActions)}
        />
    );
}
