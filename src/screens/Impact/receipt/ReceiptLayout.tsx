import {EmptyState} from '../../../components/EmptyState';
import {ErrorState} from '../../../components/ErrorState';
import {Screen} from '../../../components/Screen';
import {SkeletonList} from '../../../components/SkeletonList';
import type {Receipt} from '../../../domain/records/buildReceipt';
import {useIsOffline} from '../../../hooks/useIsOffline';
import {useServices} from '../../../hooks/useServices';
import {ConnectionBanner} from '../../shared/ConnectionBanner';
import {ReceiptPreview} from './ReceiptPreview';
import {SharePdfButton} from './SharePdfButton';

interface ReceiptLayoutProps {
    receipt: Receipt | undefined;
    hasFailed: boolean;
    onRetry(): void;
}

export function ReceiptLayout({receipt, hasFailed, onRetry}: ReceiptLayoutProps) {
    const {reconnect} = useServices();
    const isOffline = useIsOffline();

    if (receipt) {
        return (
            <Screen banner={<ConnectionBanner />} footer={<SharePdfButton receipt={receipt} />}>
                <ReceiptPreview receipt={receipt} />
            </Screen>
        );
    }

    function renderPlaceholder() {
        if (isOffline) {
            return (
                <EmptyState
                    icon="cloud-off-outline"
                    title="Receipts need a connection"
                    message="This will load as soon as you’re back online."
                />
            );
        }
        return hasFailed ? <ErrorState onRetry={() => void reconnect().then(onRetry)} /> : <SkeletonList />;
    }

    return (
        <Screen isScrollable banner={<ConnectionBanner />}>
            {renderPlaceholder()}
        </Screen>
    );
}
