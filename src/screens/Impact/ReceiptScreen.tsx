import {useMemo} from 'react';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {useLiveDocument} from '../../hooks/useLiveDocument';
import {buildDeliveryQuery} from '../../services/queries/recordQueries';
import {ConnectionBanner} from '../shared/ConnectionBanner';
import {ReceiptLayout} from './receipt/ReceiptLayout';
import {useReceipt} from './receipt/useReceipt';
import type {ImpactScreenProps} from './screens';

export function ReceiptScreen({donationId}: ImpactScreenProps['Impact/Receipt']) {
    const {status, item: delivery} = useLiveDocument(buildDeliveryQuery(donationId));
    const deliveries = useMemo(() => (delivery ? [delivery] : undefined), [delivery]);
    const {receipt, hasFailed, retry} = useReceipt(deliveries, delivery?.orgId, null);

    if (delivery === null) {
        return (
            <Screen isScrollable banner={<ConnectionBanner />}>
                <EmptyState
                    icon="receipt-text-outline"
                    title="No receipt"
                    message="The donor and the nonprofit get a receipt once the food is delivered."
                />
            </Screen>
        );
    }
    return <ReceiptLayout receipt={receipt} hasFailed={hasFailed || status === 'failed'} onRetry={retry} />;
}
