import type {DonationCardLine} from '../../../components/DonationCard';
import {formatQuantity} from '../../../domain/formatQuantity';
import {formatDayAndTime, formatWindow} from '../../../domain/formatTime';
import {STORAGE_LABELS} from '../../../domain/labels';
import {listAttentionReasons} from '../../../domain/listAttentionItems';
import {getEffectiveMeasurement} from '../../../domain/measurements';
import type {Donation} from '../../../entities/Donation';
import type {EpochMs} from '../../../entities/fields';
import type {UnitSystem} from '../../../entities/User';
import {describeAttentionReason} from '../attention/describeAttention';

function describeTime(donation: Donation, now: EpochMs): DonationCardLine {
    const {deliveredAt, pickedUpAt, timeZone} = donation;
    if (deliveredAt !== null) {
        return {icon: 'check-circle-outline', text: formatDayAndTime(deliveredAt, timeZone, now)};
    }
    if (pickedUpAt !== null) {
        return {icon: 'clock-outline', text: `Picked up: ${formatDayAndTime(pickedUpAt, timeZone, now)}`};
    }
    return {icon: 'clock-outline', text: formatWindow(donation, now)};
}

export function describePickup(donation: Donation, unitSystem: UnitSystem, now: EpochMs): DonationCardLine[] {
    const {unit, storage, donorName, driverName} = donation;
    const amount = formatQuantity(getEffectiveMeasurement(donation).quantity, unit, unitSystem);
    const [reason] = listAttentionReasons(donation, now);
    const lines = [
        {text: [amount, STORAGE_LABELS[storage], donorName].filter(Boolean).join(' · ')},
        describeTime(donation, now),
    ];
    if (driverName !== null) {
        lines.push({icon: 'truck-outline', text: driverName});
    }
    if (reason) {
        const {icon, heading} = describeAttentionReason(reason, donation, now);
        lines.push({icon, text: heading, isUrgent: true});
    }
    return lines;
}
