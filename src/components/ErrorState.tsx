import {EmptyState} from './EmptyState';
import {useAnnouncement} from './useAnnouncement';

interface ErrorStateProps {
    onRetry: () => void;
    title?: string;
    message?: string;
    isCompact?: boolean;
}

export function ErrorState({
    onRetry,
    title = 'We couldn’t load this',
    message = 'Check your connection and try again.',
    isCompact,
}: ErrorStateProps) {
    useAnnouncement(`${title}. ${message}`);

    return (
        <EmptyState
            icon="alert-circle-outline"
            iconTone="error"
            title={title}
            message={message}
            isCompact={isCompact}
            action={{label: 'Retry', icon: 'refresh', onPress: onRetry}}
        />
    );
}
