import {Card} from '../../components/Card';
import {ProgressSteps} from '../../components/ProgressSteps';
import {Text} from '../../components/Text';
import {getDonationDeadline} from '../../domain/donationDeadline';
import {formatDate, formatDuration, formatTime} from '../../domain/formatTime';
import {toIsoDate} from '../../domain/routeDates';
import {useLiveDocument} from '../../hooks/useLiveDocument';
import {buildMemberQuery} from '../../services/queries/teamQueries';
import {formatPhoneText} from '../shared/phoneText';
import {ContactRow} from './ContactRow';
import type {DonationDetail} from './useDonationDetail';

function getHeadline({donation, status, relation, now}: DonationDetail): string {
    const organizationName = donation.organization?.name ?? 'the nonprofit';
    switch (status) {
        case 'open':
            return relation === 'donor'
                ? 'Waiting for a nonprofit'
                : `Open for another ${formatDuration(getDonationDeadline(donation) - now)}`;
        case 'matched':
            return relation === 'donor' ? `${organizationName} is finding a driver` : 'Needs a driver';
        case 'assigned':
            return relation === 'donor' ? `${organizationName} is sending a driver` : 'Waiting for pickup';
        case 'picked_up':
            return `On its way to ${organizationName}`;
        case 'delivered':
            return `Delivered to ${organizationName}`;
        case 'cancelled':
            return 'This donation was cancelled';
        case 'expired':
            return 'Time ran out before anyone claimed it';
    }
}

function getDriverCaption({donation, now}: DonationDetail): string {
    const {pickedUpAt, routeDate, timeZone} = donation;
    if (pickedUpAt !== null) {
        return `Picked up at ${formatTime(pickedUpAt, timeZone)}`;
    }
    return routeDate ? `Driver · ${formatDate(routeDate, toIsoDate(now, timeZone))}` : 'Driver';
}

/** What happens next, and the people whom the reader may call. */
export function StatusCard({detail}: {detail: DonationDetail}) {
    const {donation, status, relation, contact} = detail;
    const {orgId, organization, driverId, driverName} = donation;
    const {item: driver} = useLiveDocument(
        relation === 'staff' && orgId && driverId ? buildMemberQuery(orgId, driverId) : null,
    );
    const hasEndedEarly = status === 'cancelled' || status === 'expired';
    const isDriverShown = driverName !== null && relation !== 'driver';
    const isOrganizationShown = organization !== null && relation !== 'staff' && !isDriverShown && !hasEndedEarly;
    const donorName = contact?.name ?? donation.donorName;

    return (
        <Card>
            <Text variant="cardTitle" aria-live="polite">
                {getHeadline(detail)}
            </Text>
            {!hasEndedEarly && <ProgressSteps status={status} />}
            {relation !== 'donor' && donorName !== null && (
                <ContactRow
                    name={donorName}
                    caption={contact?.phone ? `Donor · ${formatPhoneText(contact.phone)}` : 'Donor'}
                    callee={contact}
                />
            )}
            {isDriverShown && (
                <ContactRow
                    name={driverName}
                    caption={getDriverCaption(detail)}
                    callee={relation === 'donor' ? organization : driver && {name: driverName, phone: driver.phone}}
                />
            )}
            {isOrganizationShown && (
                <ContactRow
                    name={organization.name}
                    caption={formatPhoneText(organization.phone)}
                    callee={organization}
                />
            )}
        </Card>
    );
}
