import {useToast} from '../../components/useToast';
import {useIsOffline} from '../../hooks/useIsOffline';

/**
 * Runs a direct Firestore write and reports its failure. Offline it refuses, because the SDK holds a pending write in
 * memory only and would lose it with the process.
 */
export function useOnlineWrite() {
    const isOffline = useIsOffline();
    const showToast = useToast();

    return function runWrite(write: () => Promise<unknown>): void {
        if (isOffline) {
            showToast('You’re offline. Try again when you have a connection.', {tone: 'error'});
        } else {
            write().catch(() => showToast('We couldn’t save that. Please try again.', {tone: 'error'}));
        }
    };
}
