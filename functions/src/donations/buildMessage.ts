import type {Donation} from '../../../src/entities/Donation';
import type {NotificationType} from '../../../src/entities/Notification';
import type {NotificationContent} from '../core/runTransaction';

/**
 * A notification outlasts its reader's access to the donation and the accounts of those involved, so `body` names no
 * person, address or phone number and quotes no note.
 */
export function buildMessage(
    donation: Pick<Donation, 'id'>,
    type: NotificationType,
    title: string,
    body: string,
): NotificationContent {
    return {donationId: donation.id, type, title, body};
}

export function quoteTitle({title}: Pick<Donation, 'title'>): string {
    return `“${title}”`;
}

export function getOrganizationName({organization}: Donation): string {
    return organization?.name ?? 'The organization';
}

/** Names and links a single donation, and counts several. */
export function summarizeDonations(donations: readonly Donation[]): {donationId: string | null; subject: string} {
    const [donation] = donations;
    return donation && donations.length === 1
        ? {donationId: donation.id, subject: quoteTitle(donation)}
        : {donationId: null, subject: `${donations.length} donations`};
}
