import {deleteApp, initializeApp} from 'firebase/app';
import {connectFirestoreEmulator, getFirestore, setLogLevel, type Firestore} from 'firebase/firestore/lite';
import {host, ports} from '../../dev/ports';
import {hasErrorCode} from '../../functions/src/core/hasErrorCode';
import {loadRules} from './loadRules';

/** False only for a refusal by the rules. Any other error rejects, so a broken request never counts as a refusal. */
export async function isAllowed(request: Promise<unknown>): Promise<boolean> {
    try {
        await request;
        return true;
    } catch (error) {
        if (hasErrorCode(error, 'permission-denied')) {
            return false;
        }
        throw error;
    }
}

/**
 * Loads the rules and returns a function that gives a user's client, or a signed-out one for null. Call it at the top
 * level of a test file. The Lite SDK sends one HTTP request for each read or write, and has no cache to answer from.
 */
export function setUpRulesClients(projectId: string) {
    const clientsByUserId = new Map<string | null, Firestore>();

    beforeAll(async () => {
        // The SDK logs every refused request.
        setLogLevel('silent');
        await loadRules(projectId);
    });

    afterAll(() => Promise.all([...clientsByUserId.values()].map(({app}) => deleteApp(app))));

    function createClient(userId: string | null): Firestore {
        const client = getFirestore(initializeApp({projectId}, `${projectId}-${userId}`));
        connectFirestoreEmulator(client, host, ports.firestore, userId === null ? {} : {mockUserToken: {sub: userId}});
        clientsByUserId.set(userId, client);
        return client;
    }

    return (userId: string | null) => clientsByUserId.get(userId) ?? createClient(userId);
}
