import {isActionAllowed} from '../../../domain/donationActions';
import {getEffectiveStatus} from '../../../domain/donationDeadline';
import {STATUS_LABELS} from '../../../domain/labels';
import type {Donation} from '../../../entities/Donation';
import type {EpochMs} from '../../../entities/fields';
import type {User} from '../../../entities/User';

/** Why `donor` can no longer edit `donation`, or null while editing is allowed. */
export function describeEditLock(donation: Donation, donor: User, now: EpochMs): string | null {
    if (isActionAllowed('edit', donation, donor, now)) {
        return null;
    }
    const status = getEffectiveStatus(donation, now);
    return status === 'assigned'
        ? 'A driver has been assigned, so this can no longer be edited. Call the nonprofit to make a change.'
        : `This donation is now ${STATUS_LABELS[status].toLowerCase()}, so it can no longer be edited.`;
}
