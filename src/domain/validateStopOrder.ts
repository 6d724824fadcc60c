import type {Stop} from '../entities/Route';

export const DROPOFF_BEFORE_PICKUP_MESSAGE = 'A dropoff has to come after its pickup.';

export type StopOrderResult = {isValid: true} | {isValid: false; errorCode: 'dropoff-before-pickup'};

/** A dropoff whose pickup is on an earlier route is valid at any index. */
export function validateStopOrder(stops: readonly Pick<Stop, 'donationId' | 'kind'>[]): StopOrderResult {
    const droppedOffDonationIds = new Set<string>();
    for (const {donationId, kind} of stops) {
        if (kind === 'dropoff') {
            droppedOffDonationIds.add(donationId);
        } else if (droppedOffDonationIds.has(donationId)) {
            return {isValid: false, errorCode: 'dropoff-before-pickup'};
        }
    }
    return {isValid: true};
}
