import indexConfig from '../../firestore.indexes.json';
import {HOUR_MS} from '../../src/domain/durations';
import {getCollectionId, restoreDatabase} from '../../test/access/databaseSnapshot';
import {operationCases} from '../../test/access/operationCases';
import {queryCases} from '../../test/access/queryCases';
import {setUpAccessMatrix} from '../../test/access/setUpAccessMatrix';
import {APP_DIRECTORY, listQueryCallSites, SERVER_DIRECTORY} from '../../test/indexes/callSites';
import {planQuery} from '../../test/indexes/planQuery';
import {formatQueryShape, type QueryRecording} from '../../test/indexes/QueryShape';
import {recordClientQueries} from '../../test/indexes/recordClientQueries';
import {recordServerQueries} from '../../test/indexes/recordServerQueries';
import {setUpTestServer} from '../../test/server/setUpTestServer';

// The emulator answers every query without an index, so the queries are recorded and checked against the declarations.

const server = setUpTestServer();
const {scenario, getClient} = setUpAccessMatrix(server);

const recordings: Record<string, QueryRecording> = {};

async function runOperations() {
    for (const {operation, allowedCallers, buildInput} of operationCases) {
        if (allowedCallers.length > 0) {
            await scenario.callers[allowedCallers[0]].call(operation, buildInput(scenario));
            await restoreDatabase(server.firestore, scenario.snapshot);
        }
    }
}

async function runJobsAndDeletions() {
    const {donor, driver, member, admin} = scenario.callers;
    server.clock.advance(HOUR_MS);
    await server.runJobs();
    for (const user of [donor, driver, member, admin]) {
        await server.deleteAccount(user);
    }
}

beforeAll(async () => {
    recordings.app = await recordClientQueries(() =>
        Promise.all(
            queryCases.map(({sendRequest, allowedCallers: [callerName]}) =>
                sendRequest(getClient(scenario.callers[callerName].id), scenario),
            ),
        ),
    );
    recordings.server = await recordServerQueries(async () => {
        await runOperations();
        await runJobsAndDeletions();
    });
}, 120_000);

describe.each([
    ['app', APP_DIRECTORY],
    ['server', SERVER_DIRECTORY],
])('the %s', (side, directory) => {
    test('has an index for every query', () => {
        const unservedShapes = recordings[side].shapes.filter(shape => planQuery(indexConfig, shape) === null);

        expect([...new Set(unservedShapes.map(formatQueryShape))]).toEqual([]);
    });

    // To fix a failure, add a row that reaches the listed line to test/access/queryCases.ts or operationCases.ts.
    test('has no filter or order in its source that the recording missed', () => {
        const {callSites} = recordings[side];

        expect(listQueryCallSites(directory).filter(callSite => !callSites.includes(callSite))).toEqual([]);
    });
});

test('every composite index serves a query', () => {
    const shapes = Object.values(recordings).flatMap(recording => recording.shapes);
    const usedIndexes = shapes.flatMap(shape => planQuery(indexConfig, shape) ?? []);

    expect(indexConfig.indexes.filter(index => !usedIndexes.includes(index))).toEqual([]);
});

test('every exemption names a stored field', () => {
    const storedFields = new Set(
        [...scenario.snapshot].flatMap(([documentPath, data]) =>
            Object.keys(data).map(field => `${getCollectionId(documentPath)}.${field}`),
        ),
    );

    const exemptFields = indexConfig.fieldOverrides.map(entry => `${entry.collectionGroup}.${entry.fieldPath}`);

    expect(exemptFields.filter(field => !storedFields.has(field))).toEqual([]);
});

test.each([
    ['photos', 'base64'],
    ['thumbnails', 'base64'],
    ['routes', 'stops'],
])('%s.%s is exempt from indexing', (collectionGroup, fieldPath) => {
    expect(indexConfig.fieldOverrides).toContainEqual({collectionGroup, fieldPath, indexes: []});
});
