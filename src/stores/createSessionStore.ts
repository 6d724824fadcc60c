import {onAuthStateChanged, signOut, type Auth} from 'firebase/auth';
import {createStore, type StoreApi} from 'zustand/vanilla';
import {isActiveUser, type ActiveUser, type User} from '../entities/User';
import {buildUserQuery} from '../services/queries/documentQueries';
import type {LiveQueryStore} from './createLiveQueryStore';
import type {QueryCache} from './createQueryCache';

export type Session =
    | {status: 'loading'; userId: string | null; user: null}
    | {status: 'signedOut'; userId: null; user: null}
    /** `user` is the remaining profile of someone who was removed from an organization. */
    | {status: 'needsRole'; userId: string; user: User | null}
    | {status: 'ready'; userId: string; user: ActiveUser};

export type SessionStore = StoreApi<Session>;

/** Follows Firebase Auth and the user's own document, and erases the cache when the account or its access changes. */
export function createSessionStore(auth: Auth, liveQueries: LiveQueryStore, cache: QueryCache): SessionStore {
    const store = createStore<Session>(() => ({status: 'loading', userId: null, user: null}));
    let stopWatchingProfile = () => {};

    function handleProfile(userId: string, user: User | undefined) {
        const previousUser = store.getState().user;
        if (previousUser && !user) {
            // The account was deleted on another device, and this one's ID token has not expired yet.
            void signOut(auth);
            return;
        }
        if (user && user === previousUser) {
            return;
        }
        store.setState(
            isActiveUser(user) ? {status: 'ready', userId, user} : {status: 'needsRole', userId, user: user ?? null},
        );
        if (previousUser && (previousUser.role !== user?.role || previousUser.orgId !== user?.orgId)) {
            liveQueries.reset(userId);
        }
    }

    function watchProfile(userId: string) {
        store.setState({status: 'loading', userId, user: null});
        stopWatchingProfile = liveQueries.watchQuery(buildUserQuery(userId), ({items}) => {
            if (items) {
                handleProfile(userId, items[0]);
            }
        });
    }

    function handleAuthChange(userId: string | null) {
        if (userId !== null && userId === store.getState().userId) {
            return;
        }
        stopWatchingProfile();
        stopWatchingProfile = () => {};
        liveQueries.reset(userId);
        if (userId === null) {
            store.setState({status: 'signedOut', userId, user: null});
        } else {
            watchProfile(userId);
        }
    }

    async function restoreSession() {
        // Firebase Auth contacts its server before it reports the stored user, so the cache's owner is shown first.
        const cachedUserId = await cache.readOwnerId();
        if (cachedUserId) {
            watchProfile(cachedUserId);
        }
        onAuthStateChanged(auth, authUser => handleAuthChange(authUser?.uid ?? null));
    }

    // A listener that loses access suggests a changed profile. The stream that refused it can withhold the other
    // listeners' changes until its next consistent snapshot, which a new listener brings about.
    liveQueries.store.subscribe((states, previousStates) => {
        const {userId} = store.getState();
        const hasLostAccess = Object.keys(states).some(
            key => states[key]?.status === 'denied' && previousStates[key]?.items !== undefined,
        );
        if (userId !== null && hasLostAccess) {
            liveQueries.restartQuery(buildUserQuery(userId));
        }
    });

    void restoreSession();
    return store;
}
