import type {Donation} from '../../../src/entities/Donation';

/** Food on board keeps a removed driver's id, but that user can no longer read the donation and is not notified. */
export function getDriverRecipientId({driverId, issue}: Donation): string | null {
    return issue?.type === 'driver_removed' ? null : driverId;
}
