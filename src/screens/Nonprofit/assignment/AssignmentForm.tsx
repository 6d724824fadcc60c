import {Button} from '../../../components/Button';
import {IconText} from '../../../components/IconText';
import {Notice} from '../../../components/Notice';
import {Screen} from '../../../components/Screen';
import {useAnnouncement} from '../../../components/useAnnouncement';
import {useIsNarrowLayout} from '../../../components/useIsNarrowLayout';
import {hasDayOff} from '../../../domain/assignmentDates';
import {toIsoDate} from '../../../domain/routeDates';
import {useNavigation} from '../../../navigation/useNavigation';
import {ConnectionBanner} from '../../shared/ConnectionBanner';
import {useOperationWithToast} from '../../shared/useOperationWithToast';
import {AssignLaterButton} from './AssignLaterButton';
import {AssignmentSummary} from './AssignmentSummary';
import {describeAssignmentNotice} from './describeAssignmentNotice';
import {DriverField} from './DriverField';
import {RouteDateField} from './RouteDateField';
import {useAssignment, type AssignmentInput} from './useAssignment';

interface AssignmentFormProps extends AssignmentInput {
    /** How many of the requested donations can no longer be assigned. */
    unavailableCount: number;
    onAssigned?: () => void;
}

export function AssignmentForm({unavailableCount, onAssigned, ...input}: AssignmentFormProps) {
    const {donations, drivers, organization, now} = input;
    const assignment = useAssignment(input);
    const {driver, date, routeDates, routes, isUnchanged} = assignment;
    const {run, isPending} = useOperationWithToast('assignDriver');
    const {close} = useNavigation();
    // At a large font scale the whole notice would make the footer fill the screen.
    const isNoticeInContent = useIsNarrowLayout();
    const today = toIsoDate(now, organization.timeZone);
    const notice =
        driver && !isUnchanged ? describeAssignmentNotice(assignment.conflicts, hasDayOff(driver, routeDates)) : null;
    const hasUnassignedDonation = donations.some(donation => donation.status === 'matched');
    useAnnouncement(notice?.title);

    async function assignDriver() {
        if (!driver) {
            return;
        }
        const donationIds = donations.map(({id}) => id);
        const subject = donationIds.length > 1 ? `${donationIds.length} pickups assigned` : 'Assigned';
        if (await run({donationIds, driverId: driver.id, date}, `${subject} to ${driver.displayName}`)) {
            close();
            onAssigned?.();
        }
    }

    function getSubmitLabel(): string {
        if (!driver || (isUnchanged && !isPending)) {
            return driver ? 'Choose another driver' : 'Choose a driver';
        }
        return notice?.tone === 'warning' ? 'Assign anyway' : `Assign to ${driver.displayName}`;
    }

    const footer = (
        <>
            {notice &&
                (isNoticeInContent ? (
                    <IconText
                        icon="alert-outline"
                        text={notice.title}
                        variant="captionStrong"
                        tone={notice.tone === 'info' ? 'secondary' : 'error'}
                    />
                ) : (
                    <Notice {...notice} />
                ))}
            <Button
                label={getSubmitLabel()}
                isLoading={isPending || assignment.isCheckingSchedule}
                isDisabled={!isPending && (!driver || isUnchanged || notice?.tone === 'error')}
                onPress={() => void assignDriver()}
            />
            {hasUnassignedDonation && !notice && <AssignLaterButton />}
        </>
    );

    return (
        <Screen banner={<ConnectionBanner />} footer={footer} isScrollable>
            {unavailableCount > 0 && (
                <Notice message={`${unavailableCount} of the pickups you selected can’t be assigned any more.`} />
            )}
            <AssignmentSummary donations={donations} now={now} />
            <RouteDateField dates={assignment.dates} value={date} today={today} onChange={assignment.chooseDate} />
            <DriverField
                drivers={drivers}
                routeDates={routeDates}
                routes={routes}
                today={today}
                currentDriverId={assignment.currentDriver?.id}
                value={driver?.id}
                onChange={assignment.chooseDriver}
            />
            {notice && isNoticeInContent && <Notice {...notice} />}
        </Screen>
    );
}
