import type {AttentionItem} from '../../../domain/listAttentionItems';
import type {EpochMs} from '../../../entities/fields';
import {DonationAttentionRow} from './DonationAttentionRow';
import {ReportAttentionRow} from './ReportAttentionRow';

export function AttentionRow({item, now}: {item: AttentionItem; now: EpochMs}) {
    return item.type === 'donation' ? (
        <DonationAttentionRow donation={item.donation} now={now} />
    ) : (
        <ReportAttentionRow report={item.report} now={now} />
    );
}
