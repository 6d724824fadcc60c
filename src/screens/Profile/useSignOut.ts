import {useState} from 'react';
import {useConfirm} from '../../components/useConfirm';
import {formatCount} from '../../domain/formatQuantity';
import {useIsOffline} from '../../hooks/useIsOffline';
import {useServices} from '../../hooks/useServices';
import {useStopQueue} from '../../hooks/useStopQueue';

function buildSignOutMessage(pendingCount: number, isOffline: boolean): string {
    if (pendingCount > 0) {
        return `You have ${formatCount(pendingCount, 'queued stop update')}. Nothing is lost: this phone keeps your queue and sends it when you sign in here again.`;
    }
    return isOffline
        ? 'You’re offline, and you’ll need a connection to sign in again.'
        : 'We’ll text you a new code when you sign in again.';
}

export function useSignOut() {
    const {account} = useServices();
    const {pendingCount} = useStopQueue();
    const isOffline = useIsOffline();
    const confirm = useConfirm();
    const [isPending, setIsPending] = useState(false);

    async function confirmSignOut() {
        const message = buildSignOutMessage(pendingCount, isOffline);
        if (await confirm({title: 'Sign out?', message, confirmLabel: 'Sign out'})) {
            setIsPending(true);
            await account.signOut().finally(() => setIsPending(false));
        }
    }

    return {confirmSignOut, isPending};
}
