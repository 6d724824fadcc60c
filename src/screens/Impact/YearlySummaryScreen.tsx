import {useCallback} from 'react';
import {getYearRange} from '../../domain/records/recordDates';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useServices} from '../../hooks/useServices';
import {ReceiptLayout} from './receipt/ReceiptLayout';
import {useReceipt} from './receipt/useReceipt';
import {useServerRead} from './receipt/useServerRead';
import type {ImpactScreenProps} from './screens';

export function YearlySummaryScreen({orgId, donorReference, year}: ImpactScreenProps['Impact/YearlySummary']) {
    const {records} = useServices();
    const {id, role, orgId: userOrgId} = useCurrentUser();
    const deliveries = useServerRead(
        useCallback(
            (signal: AbortSignal) =>
                records.listDeliveries({id, role, orgId: userOrgId}, {...getYearRange(year), donorReference}, {signal}),
            [records, id, role, userOrgId, year, donorReference],
        ),
    );
    const {receipt, hasFailed, retry} = useReceipt(deliveries.value, orgId, year);

    function retryReads() {
        deliveries.retry();
        retry();
    }

    return <ReceiptLayout receipt={receipt} hasFailed={hasFailed || deliveries.hasFailed} onRetry={retryReads} />;
}
