import {Notice} from '../../components/Notice';
import {describeIssue, ISSUE_TITLES} from '../../domain/describeIssue';
import {formatQuantity, formatTemperature} from '../../domain/formatQuantity';
import {getEffectiveMeasurement, getRemainingQuantity} from '../../domain/measurements';
import {CLAIMED_STATUSES} from '../../entities/Donation';
import {useExternalLinks} from '../shared/useExternalLinks';
import {CancellationNotice} from './CancellationNotice';
import type {DonationDetail} from './useDonationDetail';

export function DetailNotices({detail}: {detail: DonationDetail}) {
    const {donation, user, relation, status, isQueued} = detail;
    const {issue, cancellationRequest, temperatureFlag, organization} = donation;
    const {unitSystem} = user.preferences;
    const {callPhone} = useExternalLinks();
    const isClaimed = CLAIMED_STATUSES.includes(status);
    const remainingQuantity = getRemainingQuantity(donation);
    const formatAmount = (quantity: number) => formatQuantity(quantity, donation.unit, unitSystem);

    return (
        <>
            {isQueued && (
                <Notice
                    tone="warning"
                    icon="cloud-upload-outline"
                    title="Queued"
                    message="Your update is saved on this phone and will be sent as soon as there’s a connection."
                />
            )}
            {isClaimed && cancellationRequest && <CancellationNotice detail={detail} note={cancellationRequest.note} />}
            {isClaimed && issue && (
                <Notice
                    tone="warning"
                    title={ISSUE_TITLES[issue.type]}
                    message={describeIssue(issue) || 'The nonprofit will decide what happens next.'}
                />
            )}
            {temperatureFlag && (
                <Notice
                    tone="warning"
                    icon="thermometer-alert"
                    title="Too warm"
                    message={`Measured ${formatTemperature(temperatureFlag.temperatureC, unitSystem)}. The limit is ${formatTemperature(temperatureFlag.limitC, unitSystem)}.`}
                />
            )}
            {remainingQuantity > 0 && (
                <Notice
                    icon="package-variant"
                    title="Partial load"
                    message={`Taken: ${formatAmount(getEffectiveMeasurement(donation).quantity)}. Remaining: ${formatAmount(remainingQuantity)}.`}
                />
            )}
            {relation === 'donor' && status === 'assigned' && organization && !cancellationRequest && (
                <Notice
                    tone="neutral"
                    icon="lock-outline"
                    message="It’s on a driver’s route, so it can’t be edited or cancelled. Call if something has changed."
                    action={{label: 'Call the nonprofit', onPress: () => callPhone(organization.phone)}}
                />
            )}
        </>
    );
}
