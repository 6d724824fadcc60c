import type {Donation} from '../entities/Donation';
import type {Measurement} from '../entities/Measurement';

type MeasuredDonation = Pick<Donation, 'quantity' | 'collected' | 'received'>;

// Enough decimals for a weight that was entered in pounds to read back unchanged.
const QUANTITY_DECIMAL_COUNT = 6;

export interface EffectiveMeasurement extends Measurement {
    quantity: number;
}

/** Each value that the staff recorded overrides the driver's. Without either, the quantity is the posted one. */
export function getEffectiveMeasurement({quantity, collected, received}: MeasuredDonation): EffectiveMeasurement {
    return {
        quantity: received?.quantity ?? collected?.quantity ?? quantity,
        weightKg: received?.weightKg ?? collected?.weightKg ?? null,
        temperatureC: received?.temperatureC ?? collected?.temperatureC ?? null,
    };
}

/** What a partial load left with the donor, in the donation's unit. Zero for a full load. */
export function getRemainingQuantity(donation: MeasuredDonation): number {
    const difference = donation.quantity - getEffectiveMeasurement(donation).quantity;
    return Math.max(0, Number(difference.toFixed(QUANTITY_DECIMAL_COUNT)));
}

/** The highest reading above `limitC`. A cold reading at receipt does not clear a warm one at pickup. */
export function findTemperatureFlag(
    {collected, received}: Pick<Donation, 'collected' | 'received'>,
    limitC: number,
): Donation['temperatureFlag'] {
    const temperatureC = Math.max(collected?.temperatureC ?? -Infinity, received?.temperatureC ?? -Infinity);
    return temperatureC > limitC ? {temperatureC, limitC} : null;
}
