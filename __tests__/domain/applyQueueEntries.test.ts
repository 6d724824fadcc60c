import {applyQueueEntries, isEntryReflected, listDetachedStops} from '../../src/domain/applyQueueEntries';
import {selectCurrentRoutes} from '../../src/domain/selectCurrentRoutes';
import {buildDonation, buildRoute, buildStopPair} from '../../test/buildEntities';

const route = buildRoute({stops: ['bread', 'soup'].flatMap(id => buildStopPair(buildDonation({id})))});
const [breadPickup, breadDropoff, soupPickup, soupDropoff] = route.stops;
const confirmed = {status: 'confirmed', conflictStopIds: [], isPhotoMissing: false};

function toQueuedStop({id, donationId, kind, donation}) {
    return {stopId: id, donationId, kind, title: donation.title};
}

function buildEntry(action, outcome = {status: 'pending'}) {
    return {id: 'entry', seq: 1, routeId: route.id, organization: null, action, outcome};
}

function buildCompletion(stops, outcome?) {
    return buildEntry({operation: 'completeStops', stops: stops.map(toQueuedStop), doneAt: 5, note: ''}, outcome);
}

function buildFailure(stop) {
    return buildEntry({operation: 'failStop', stop: toQueuedStop(stop), doneAt: 5, note: '', reason: 'other'});
}

function applyEntry(entry, serverRoute = route) {
    return applyQueueEntries([serverRoute], [entry])[0];
}

function updateStop(stop, changes) {
    return buildRoute({stops: route.stops.map(other => (other === stop ? {...stop, ...changes} : other))});
}

test('shows a queued completion as done and the route as active', () => {
    const {status, stops} = applyEntry(buildCompletion([breadPickup]));

    expect(status).toBe('active');
    expect(stops[0]).toMatchObject({status: 'done', doneAt: 5, queuedEntryId: 'entry'});
});

test('keeps the objects of the other stops', () => {
    expect(applyEntry(buildCompletion([breadPickup])).stops[1]).toBe(breadDropoff);
});

test('shows the route as completed when its last stops are queued', () => {
    expect(applyEntry(buildCompletion(route.stops)).status).toBe('completed');
});

test('starts a planned route', () => {
    expect(applyEntry(buildEntry({operation: 'startRoute', routeCreatedAt: route.createdAt})).status).toBe('active');
});

test('does not start a route that was created again with the same id', () => {
    expect(applyEntry(buildEntry({operation: 'startRoute', routeCreatedAt: route.createdAt - 1}))).toBe(route);
});

test('hides the dropoff of a failed pickup', () => {
    const {stops} = applyEntry(buildFailure(breadPickup));

    expect(stops).toMatchObject([{id: breadPickup.id, status: 'failed'}, soupPickup, soupDropoff]);
});

test('keeps the new stops of a donation that was assigned again after its failed pickup', () => {
    const newStops = [breadPickup, breadDropoff].map(stop => ({...stop, id: `new-${stop.id}`}));
    const serverRoute = buildRoute({stops: [{...breadPickup, status: 'failed', requestId: 'entry'}, ...newStops]});

    expect(applyEntry(buildFailure(breadPickup), serverRoute)).toBe(serverRoute);
});

test('keeps a confirmed stop done until the server shows it', () => {
    const entry = buildCompletion([breadPickup], confirmed);

    expect(applyEntry(entry).stops[0]).toEqual({...breadPickup, status: 'done', doneAt: 5});
    expect(isEntryReflected(entry, [route])).toBe(false);
    expect(isEntryReflected(entry, [updateStop(breadPickup, {status: 'done'})])).toBe(true);
});

test('does not show as queued a stop that the server has applied before its response arrived', () => {
    const serverRoute = updateStop(breadPickup, {status: 'done', requestId: 'entry'});

    expect(applyEntry(buildCompletion([breadPickup]), serverRoute)).toBe(serverRoute);
});

test('shows as queued the proof of a dropoff that the staff have completed', () => {
    const serverRoute = updateStop(breadDropoff, {status: 'done', doneAt: 3});

    const {stops} = applyEntry(buildCompletion([breadDropoff]), serverRoute);

    expect(stops[1]).toMatchObject({doneAt: 3, queuedEntryId: 'entry'});
});

test('hides a conflicting stop that the listener has not yet removed, and keeps the rest of the entry', () => {
    const entry = buildCompletion([breadDropoff, soupDropoff], {...confirmed, conflictStopIds: [breadDropoff.id]});

    expect(applyEntry(entry).stops).toMatchObject([soupPickup, {id: soupDropoff.id, status: 'done'}]);
});

test('leaves the stop of a refused entry pending', () => {
    expect(applyEntry(buildCompletion([breadPickup], {status: 'refused', userMessage: ''}))).toBe(route);
});

test('lists a queued stop that has left the route', () => {
    const entries = [buildCompletion([breadPickup]), buildCompletion([soupPickup])];

    const detachedStops = listDetachedStops([buildRoute({stops: [soupPickup, soupDropoff]})], entries);

    expect(detachedStops).toEqual([{...toQueuedStop(breadPickup), status: 'done', queuedEntryId: 'entry'}]);
});

test('selects by date every route except a completed and synced one of an earlier day', () => {
    const routes = [
        {...route, id: 'tomorrow', date: '2027-03-11'},
        {...route, id: 'completedToday', date: '2027-03-10', status: 'completed'},
        {...route, id: 'completedYesterday', date: '2027-03-09', status: 'completed'},
        {...applyEntry(buildCompletion(route.stops)), id: 'queued', date: '2027-03-08'},
        {...route, id: 'unfinished', date: '2027-03-01', status: 'active'},
    ];

    const routeIds = selectCurrentRoutes(routes, '2027-03-10').map(({id}) => id);

    expect(routeIds).toEqual(['unfinished', 'queued', 'completedToday', 'tomorrow']);
});
