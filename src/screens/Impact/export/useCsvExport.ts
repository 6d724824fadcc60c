import {useState} from 'react';
import {buildDeliveriesCsv, buildMonthlyWeightCsv} from '../../../domain/records/csvExports';
import type {DateRange} from '../../../domain/records/recordDates';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {useIsOffline} from '../../../hooks/useIsOffline';
import {useServices} from '../../../hooks/useServices';
import type {ReadProgress} from '../../../services/createRecordService';
import {useExclusiveTask} from '../useExclusiveTask';

export type ExportKind = 'deliveries' | 'monthly-weight';

export function useCsvExport() {
    const {records, adapters} = useServices();
    const user = useCurrentUser();
    const isOffline = useIsOffline();
    const {run, cancel, isRunning} = useExclusiveTask();
    const [progress, setProgress] = useState<ReadProgress | null>(null);
    const [errorMessage, setErrorMessage] = useState<string | null>(null);

    async function shareCsv(kind: ExportKind, range: DateRange, signal: AbortSignal) {
        setProgress(null);
        const deliveries = await records.listDeliveries(user, range, {onProgress: setProgress, signal});
        setProgress(null);
        if (deliveries.length === 0) {
            setErrorMessage('Nothing was delivered on these days. Choose another period.');
            return;
        }
        const csv =
            kind === 'deliveries'
                ? buildDeliveriesCsv(deliveries, user.preferences.unitSystem)
                : buildMonthlyWeightCsv(deliveries, range);
        await adapters.sharing.shareFile({
            fileName: `gleanway-${kind}-${range.firstDate}-to-${range.lastDate}.csv`,
            mimeType: 'text/csv',
            bytes: new TextEncoder().encode(csv),
        });
    }

    async function startExport(kind: ExportKind, range: DateRange) {
        if (isOffline) {
            setErrorMessage('You’re offline. An export needs a connection.');
            return;
        }
        setErrorMessage(null);
        await run(
            signal => shareCsv(kind, range, signal),
            () => setErrorMessage('We couldn’t finish the export. Check your connection and try again.'),
        );
    }

    return {
        startExport,
        cancelExport: cancel,
        isRunning,
        progress: isRunning ? progress : null,
        errorMessage,
        clearError: () => setErrorMessage(null),
    };
}
