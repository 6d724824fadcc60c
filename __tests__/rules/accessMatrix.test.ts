import {doc, setDoc, writeBatch} from 'firebase/firestore/lite';
import {collectionCases, searchCases, unknownCollectionCases} from '../../test/access/collectionCases';
import {getCollectionId, restoreDatabase} from '../../test/access/databaseSnapshot';
import {COLLECTION_IDS, documentCases} from '../../test/access/documentCases';
import {findDocument} from '../../test/access/findDocument';
import {ownerWriteCases} from '../../test/access/ownerWriteCases';
import {liveQueryCases, queryBuilders, queryCases} from '../../test/access/queryCases';
import {setUpAccessMatrix} from '../../test/access/setUpAccessMatrix';
import {isAllowed} from '../../test/access/setUpRulesClients';
import {setUpTestServer} from '../../test/server/setUpTestServer';

// "Mark all read" writes this many notifications at once.
const BATCH_SIZE = 100;

const server = setUpTestServer();
const {scenario, getClient, listAllowedCallers} = setUpAccessMatrix(server);

describe.each([
    ['documents', documentCases],
    ['the app’s queries', queryCases],
    ['other queries', searchCases],
    ['whole collections', collectionCases],
    ['unknown collections', unknownCollectionCases],
    ['writes by an owner', ownerWriteCases],
])('%s', (_groupName, accessCases) => {
    test.each(accessCases.map(accessCase => [accessCase.name, accessCase] as const))(
        'allows only the listed callers: %s',
        async (_name, accessCase) => {
            expect(await listAllowedCallers(accessCase)).toEqual(new Set(accessCase.allowedCallers));
        },
    );
});

test('has rows for every collection that the server writes', () => {
    expect(new Set(COLLECTION_IDS)).toEqual(new Set([...scenario.snapshot.keys()].map(getCollectionId)));
});

test('has a row for every query builder of the app', () => {
    expect(new Set(liveQueryCases.map(({name}) => name))).toEqual(new Set(Object.keys(queryBuilders)));
});

describe.each(['noProfile', 'removedMember', 'deletedUser'] as const)('%s', callerName => {
    test.each(['users', 'members'])('cannot write an admin’s document in %s under the own id', async collectionId => {
        const {id} = scenario.callers[callerName];
        const {path, data} = findDocument(scenario, collectionId, {id: scenario.callers.admin.id});
        const reference = doc(doc(getClient(id), path).parent, id);

        expect(await isAllowed(setDoc(reference, {...data, id}))).toBe(false);
    });
});

test('allows a batch that marks more notifications as read than a batch may call get()', async () => {
    const {id} = scenario.callers.donor;
    const {path, data} = findDocument(scenario, 'notifications', {userId: id});
    const serverBatch = server.firestore.batch();
    const clientBatch = writeBatch(getClient(id));
    for (let index = 0; index < BATCH_SIZE; index++) {
        serverBatch.set(server.firestore.doc(`${path}-${index}`), data);
        clientBatch.update(doc(getClient(id), `${path}-${index}`), {readAt: 1});
    }
    await serverBatch.commit();

    const isBatchAllowed = await isAllowed(clientBatch.commit());

    await restoreDatabase(server.firestore, scenario.snapshot);
    expect(isBatchAllowed).toBe(true);
});
