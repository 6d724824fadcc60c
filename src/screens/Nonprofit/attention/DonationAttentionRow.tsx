import {memo} from 'react';
import {listAttentionReasons} from '../../../domain/listAttentionItems';
import type {Donation} from '../../../entities/Donation';
import type {EpochMs} from '../../../entities/fields';
import {CardActions} from '../CardActions';
import {AttentionCard} from './AttentionCard';
import {describeAttentionReason} from './describeAttention';
import {useAttentionActions} from './useAttentionActions';

interface DonationAttentionRowProps {
    donation: Donation;
    now: EpochMs;
}

export const DonationAttentionRow = memo(function DonationAttentionRow({donation, now}: DonationAttentionRowProps) {
    const reasons = listAttentionReasons(donation, now);
    const [action, secondaryAction] = useAttentionActions(donation, reasons, now);
    const texts = reasons.map(reason => describeAttentionReason(reason, donation, now));
    const [mainText] = texts;

    return (
        mainText && (
            <AttentionCard
                {...mainText}
                heading={texts.map(text => text.heading).join(' · ')}
                donationId={donation.id}
                title={donation.title}>
                <CardActions subject={donation.title} action={action} secondaryAction={secondaryAction} />
            </AttentionCard>
        )
    );
});
