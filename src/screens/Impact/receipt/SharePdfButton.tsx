import {Button} from '../../../components/Button';
import {useToast} from '../../../components/useToast';
import type {Receipt} from '../../../domain/records/buildReceipt';
import {useAdapters} from '../../../hooks/useAdapters';
import {shareReceiptPdf} from '../../../services/pdf/shareReceiptPdf';
import {useExclusiveTask} from '../useExclusiveTask';

export function SharePdfButton({receipt}: {receipt: Receipt}) {
    const adapters = useAdapters();
    const showToast = useToast();
    const {run, isRunning} = useExclusiveTask();

    async function sharePdf() {
        const {hasMissingCharacters} = await shareReceiptPdf(adapters, receipt);
        if (hasMissingCharacters) {
            showToast('The PDF’s font can’t print some characters, so it shows them as boxes.', {tone: 'info'});
        }
    }

    const showFailure = () => showToast('We couldn’t create the PDF. Please try again.', {tone: 'error'});

    return (
        <Button
            label="Share PDF"
            icon="export-variant"
            isLoading={isRunning}
            onPress={() => void run(sharePdf, showFailure)}
        />
    );
}
