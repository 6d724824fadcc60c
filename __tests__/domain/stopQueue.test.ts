import {listQueueProblems} from '../../src/domain/listQueueProblems';
import {OperationError} from '../../src/entities/OperationError';
import {buildRoute} from '../../test/buildEntities';
import {buildJpeg, buildJpegSegment, buildPhotoInput} from '../../test/buildPhotoInput';
import {countPendingEntries} from '../../test/client/countPendingEntries';
import {createQueueFixture} from '../../test/client/createQueueFixture';
import {createFakeFileStorage} from '../../test/createFakeFileStorage';
import {createMemoryStorage} from '../../test/createMemoryStorage';
import queueVersion1 from '../../test/fixtures/queueVersion1.json';
import {toStoredValues} from '../../test/fixtures/toStoredValues';

const route = buildRoute();
const [pickup, dropoff] = route.stops;
const proof = {note: '', photo: buildPhotoInput(), measurement: null};

const acceptRequest = async () => ({conflictStopIds: []});
const rejectRequest = code => () => Promise.reject(new OperationError(code, {code, userMessage: code}));
const flushTasks = () => jest.advanceTimersByTimeAsync(0);

function listProblems({store}) {
    return listQueueProblems(store.getState().entries, store.getState().unreadableEntryIds);
}

/** A queue whose first attempt to send a pickup has failed. */
async function createQueueInBackoff() {
    const fixture = createQueueFixture({callOperation: jest.fn(rejectRequest('unavailable'))});
    await fixture.queue.completeStops(route, [pickup], proof);
    await flushTasks();
    return fixture;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('adding an entry', () => {
    test('stores it and its photo before it is sent', async () => {
        const {queue, storage, files, callOperation} = createQueueFixture();
        const storedCounts = [];
        callOperation.mockImplementation(() => {
            storedCounts.push([storage.values.size, files.files.size]);
            return acceptRequest();
        });

        await queue.completeStops(route, [pickup], proof);
        await flushTasks();

        expect(storedCounts).toEqual([[1, 2]]);
    });

    test('stores no contact details of the donor', async () => {
        const {queue, storage} = createQueueFixture();

        await queue.completeStops(route, [pickup], proof);

        const [text] = storage.values.values();
        expect([pickup.name, pickup.phone.e164, pickup.address.text].filter(value => text.includes(value))).toEqual([]);
    });

    test.each([
        ['Start route', queue => queue.startRoute(route)],
        ['Mark done', queue => queue.completeStops(route, [pickup], proof)],
        ['Report issue', queue => queue.failStop(route, pickup, {reason: 'food_gone', note: ''})],
    ])('gives one entry for a double tap on %s', async (_name, tap) => {
        const {queue, storage} = createQueueFixture();

        await Promise.all([tap(queue), tap(queue)]);

        expect(storage.values.size).toBe(1);
    });

    test('ignores a second tap that arrives after the first entry was confirmed and removed', async () => {
        const {queue, storage, callOperation} = createQueueFixture({routes: [], callOperation: jest.fn(acceptRequest)});
        await queue.completeStops(route, [pickup], proof);
        await flushTasks();
        expect(storage.values.size).toBe(0);

        await queue.completeStops(route, [pickup], proof);
        await flushTasks();

        expect(callOperation).toHaveBeenCalledTimes(1);
    });

    test('rejects a completion that has neither a photo nor a note', async () => {
        const {queue} = createQueueFixture();

        const result = queue.completeStops(route, [pickup], {...proof, note: '  ', photo: null});

        await expect(result).rejects.toMatchObject({details: {fieldErrors: {note: 'Add a photo or a note.'}}});
    });

    test.each([
        ['the entry', ({storage}) => jest.spyOn(storage, 'setItem')],
        [
            'the second file',
            ({files}) => {
                const {writeBase64} = files;
                return jest.spyOn(files, 'writeBase64').mockImplementationOnce(writeBase64);
            },
        ],
    ])('rejects and leaves nothing behind when writing %s fails', async (_name, spyOnWrite) => {
        const fixture = createQueueFixture();
        const {queue, storage, files} = fixture;
        spyOnWrite(fixture).mockRejectedValue(new Error('No space left on device'));

        const result = queue.completeStops(route, [pickup], proof);

        await expect(result).rejects.toMatchObject({details: {userMessage: expect.stringContaining('Free up')}});
        expect([storage.values.size, files.files.size, countPendingEntries(queue)]).toEqual([0, 0, 0]);
    });
});

describe('sending', () => {
    test('holds an entry until the one before it is answered', async () => {
        const {queue, callOperation} = createQueueFixture();

        await queue.completeStops(route, [pickup], proof);
        await queue.completeStops(route, [dropoff], proof);
        await flushTasks();

        expect(callOperation).toHaveBeenCalledTimes(1);
    });

    test('doubles the delay after each failure, up to a minute', async () => {
        const {callOperation} = await createQueueInBackoff();
        const delays = [];

        while (delays.length < 8) {
            const startTime = Date.now();
            await jest.advanceTimersToNextTimerAsync();
            delays.push((Date.now() - startTime) / 1000);
        }

        expect(delays).toEqual([1, 2, 4, 8, 16, 32, 60, 60]);
        expect(callOperation).toHaveBeenCalledTimes(9);
    });

    test.each(['isNetworkConnected', 'isServerReachable'])('retries at once when %s becomes true', async field => {
        const {connection, callOperation} = await createQueueInBackoff();

        connection.setState({[field]: false});
        connection.setState({[field]: true});
        await flushTasks();

        expect(callOperation).toHaveBeenCalledTimes(2);
    });

    test('repeats a hanging request, with its request id, when the network returns', async () => {
        const {queue, connection, callOperation} = createQueueFixture();
        await queue.completeStops(route, [pickup], proof);
        await flushTasks();

        connection.setState({isNetworkConnected: false});
        connection.setState({isNetworkConnected: true});
        await flushTasks();

        expect(callOperation.mock.calls[1]).toEqual(callOperation.mock.calls[0]);
    });

    test('allows a large photo the time that a slow link needs', async () => {
        const {queue, callOperation} = createQueueFixture();
        const photo = {
            ...proof.photo,
            imageBase64: buildJpeg(buildJpegSegment(0xfe, 'x'.repeat(60_000))).toString('base64'),
        };

        await queue.completeStops(route, [pickup], {...proof, photo});
        await flushTasks();

        expect(callOperation.mock.calls[0][2].timeoutMs).toBeGreaterThan(35_000);
    });

    test('continues when the outcome cannot be stored', async () => {
        const {queue, storage, callOperation} = await createQueueInBackoff();
        await queue.completeStops(route, [dropoff], proof);
        callOperation.mockImplementation(acceptRequest);
        jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('No space left on device'));
        jest.spyOn(console, 'warn').mockImplementation(() => {});

        await queue.sendAll();

        expect(countPendingEntries(queue)).toBe(0);
    });

    test('rejects sendAll, and keeps the entry, when the server cannot be reached', async () => {
        const {queue} = await createQueueInBackoff();

        await expect(queue.sendAll()).rejects.toMatchObject({details: {code: 'unavailable'}});
        expect(countPendingEntries(queue)).toBe(1);
    });

    test('stops retrying at sign-out', async () => {
        const {session} = await createQueueInBackoff();

        session.setState({status: 'signedOut', userId: null, user: null});

        expect(jest.getTimerCount()).toBe(0);
    });

    test('does not dismiss an entry that is still to be sent', async () => {
        const {queue} = await createQueueInBackoff();

        await queue.dismissProblem(queue.store.getState().entries[0].id);

        expect(countPendingEntries(queue)).toBe(1);
    });
});

describe('loading', () => {
    test('opens a queue of format version 1', async () => {
        const files = createFakeFileStorage();
        files.files.set('proof-pickup.jpg', proof.photo.imageBase64);
        files.files.set('proof-pickup-thumbnail.jpg', proof.photo.thumbnailBase64);
        const storage = createMemoryStorage(toStoredValues(queueVersion1));
        const {queue, callOperation} = createQueueFixture({storage, files, callOperation: jest.fn(acceptRequest)});

        await queue.sendAll();

        expect(callOperation.mock.calls).toMatchObject([
            ['startRoute', {routeId: 'route'}, {requestId: 'start'}],
            [
                'completeStops',
                {photo: proof.photo, note: 'Side door', measurement: {quantity: 12}},
                {requestId: 'pickup'},
            ],
            ['failStop', {stop: {stopId: 'stop2'}, reason: 'closed', doneAt: 1804692000000}, {requestId: 'failure'}],
        ]);
        expect(listProblems(queue).map(({type}) => type)).toEqual(['conflict', 'refused']);
    });

    test('shows an unreadable entry, keeps it with its photo, and sends the others', async () => {
        const files = createFakeFileStorage();
        files.files.set('proof-damaged.jpg', proof.photo.imageBase64);
        const storage = createMemoryStorage({'driver/damaged': '{"version":1,"entry":{"id":'});
        const {queue, callOperation} = createQueueFixture({storage, files, callOperation: jest.fn(acceptRequest)});

        await queue.startRoute(route);
        await queue.sendAll();

        expect(listProblems(queue)).toMatchObject([{type: 'unreadable', entryId: 'damaged'}]);
        expect(await queue.getPhotoUri('damaged')).not.toBeNull();
        expect(callOperation).toHaveBeenCalledTimes(1);
    });

    test('reads the storage again after a failure', async () => {
        const storage = createMemoryStorage(toStoredValues(queueVersion1));
        jest.spyOn(storage, 'getMany').mockRejectedValueOnce(new Error('Database is locked'));
        const {queue} = createQueueFixture({storage});

        await jest.advanceTimersByTimeAsync(1_000);

        expect(countPendingEntries(queue)).toBe(3);
    });

    test('deletes only the photos that no entry of any account refers to', async () => {
        const files = createFakeFileStorage();
        ['proof-orphan.jpg', 'proof-used.jpg', 'receipt.pdf'].forEach(fileName => files.files.set(fileName, ''));

        createQueueFixture({storage: createMemoryStorage({'otherDriver/used': '{}'}), files});
        await flushTasks();

        expect([...files.files.keys()]).toEqual(['proof-used.jpg', 'receipt.pdf']);
    });
});

test('erases the entries and photos of a deleted account, and no others', async () => {
    const {queue, session, storage, files} = createQueueFixture({storage: createMemoryStorage({'other/entry': '{}'})});
    await queue.completeStops(route, [pickup], proof);
    session.setState({status: 'signedOut', userId: null, user: null});

    await queue.eraseAccount('driver');

    expect([...storage.values.keys(), ...files.files.keys()]).toEqual(['other/entry']);
});
