import {createStore} from 'zustand/vanilla';
import type {EpochMs} from '../entities/fields';
import {buildUserQuery} from '../services/queries/documentQueries';
import type {LiveQueryStore, QueryState} from './createLiveQueryStore';
import type {SessionStore} from './createSessionStore';

// Longer than a normal start or reconnect, so that neither flashes the offline banner.
const SERVER_REPLY_TIMEOUT_MS = 6_000;

export interface Connection {
    /** As the operating system reports it. */
    isNetworkConnected: boolean;
    /** False when Firestore has not confirmed the user's own document for a while, whatever the system reports. */
    isServerReachable: boolean;
    /** When the shown data was last known to be current. */
    lastUpdatedAt: EpochMs | undefined;
}

export function selectIsOffline({isNetworkConnected, isServerReachable}: Connection): boolean {
    return !isNetworkConnected || !isServerReachable;
}

export function createConnectionStore(session: SessionStore, liveQueries: LiveQueryStore) {
    const store = createStore<Connection>(() => ({
        isNetworkConnected: true,
        isServerReachable: true,
        lastUpdatedAt: undefined,
    }));
    let replyTimer: ReturnType<typeof setTimeout> | undefined;
    let stopWatchingProfile: (() => void) | undefined;

    function markServerReachable() {
        clearTimeout(replyTimer);
        replyTimer = undefined;
        store.setState({isServerReachable: true});
    }

    function handleProfileState({status, updatedAt}: QueryState) {
        store.setState({lastUpdatedAt: updatedAt});
        if (status === 'live') {
            markServerReachable();
        } else {
            replyTimer ??= setTimeout(() => store.setState({isServerReachable: false}), SERVER_REPLY_TIMEOUT_MS);
        }
    }

    session.subscribe(({userId}, previousSession) => {
        if (userId !== previousSession.userId) {
            stopWatchingProfile?.();
            markServerReachable();
            stopWatchingProfile = userId
                ? liveQueries.watchQuery(buildUserQuery(userId), handleProfileState)
                : undefined;
        }
    });
    return store;
}
