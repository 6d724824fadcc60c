import {STATUS_LABELS} from '../domain/labels';
import type {DonationStatus} from '../entities/Donation';
import type {Tone} from '../styles/colors';
import {EntryAnimation} from './EntryAnimation';
import {Tag} from './Tag';

export const STATUS_TONES: Record<DonationStatus, Tone> = {
    open: 'warning',
    matched: 'info',
    assigned: 'violet',
    picked_up: 'orange',
    delivered: 'success',
    cancelled: 'neutral',
    expired: 'neutral',
};

export function StatusChip({status}: {status: DonationStatus}) {
    // The key remounts the animation, so each new status fades in.
    return (
        <EntryAnimation key={status} offset={0}>
            <Tag label={STATUS_LABELS[status]} tone={STATUS_TONES[status]} />
        </EntryAnimation>
    );
}
