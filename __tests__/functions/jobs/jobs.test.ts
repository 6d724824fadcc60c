import {executeJobs} from '../../../functions/src/jobs/executeJobs';
import {forEachDocument} from '../../../functions/src/jobs/forEachDocument';
import {DAY_MS} from '../../../src/domain/durations';
import {generatePhone} from '../../../test/server/inputs';
import {setUpTestServer} from '../../../test/server/setUpTestServer';
import {requestCode} from '../../../test/server/signIn';

jest.mock('firebase-functions/logger');

const server = setUpTestServer();
const BACKLOG_SIZE = 450;

async function createBacklog(path, data) {
    const batch = server.firestore.batch();
    for (let index = 0; index < BACKLOG_SIZE; index++) {
        batch.set(server.firestore.collection(path).doc(), {...data, index});
    }
    await batch.commit();
}

beforeEach(server.reset);

test('runs the other jobs when one fails, and then reports the failure', async () => {
    const jobs = {failingJob: () => Promise.reject(new Error('Defect')), otherJob: jest.fn()};

    await expect(executeJobs(server.dependencies, jobs)).rejects.toThrow('names=failingJob');
    expect(jobs.otherJob).toHaveBeenCalledWith(server.dependencies);
});

test('visits each document of a backlog once, past a failing one', async () => {
    await createBacklog('items', {dueAt: 1});
    const visitedIndexes = [];

    const iteration = forEachDocument(server.firestore.collection('items').where('dueAt', '<=', 1), async snapshot => {
        visitedIndexes.push(snapshot.get('index'));
        if (visitedIndexes.length === 1) {
            throw new Error('Defect');
        }
    });

    await expect(iteration).rejects.toThrow('failureCount=1');
    expect(visitedIndexes.sort((first, second) => first - second)).toEqual([...Array(BACKLOG_SIZE).keys()]);
});

describe('the retention jobs', () => {
    const paths = ['signInCodes', 'rateLimits', 'requests', 'invites', 'notifications'];
    const listNonEmptyPaths = async () => {
        const documentLists = await Promise.all(paths.map(path => server.listDocuments(path)));
        return paths.filter((_path, index) => documentLists[index].length > 0);
    };

    test.each([
        [0, paths],
        [1, ['requests', 'invites', 'notifications']],
        [14, ['requests', 'notifications']],
        [30, ['notifications']],
        [90, []],
    ])('after %i days keep %j', async (dayCount, expectedPaths) => {
        const organization = await server.createOrganization();
        await organization.admin.call('transferAdminRole', {memberId: (await server.addMember(organization)).id});
        await requestCode(server, generatePhone());
        server.clock.advance(dayCount * DAY_MS);

        await server.runJobs();

        expect(await listNonEmptyPaths()).toEqual(expectedPaths);
    });

    test('delete a backlog of several pages in one run', async () => {
        await createBacklog('requests', {expiresAt: 1});

        await server.runJobs();

        expect(await server.listDocuments('requests')).toEqual([]);
    });
});
