import {buildTimeline} from '../../src/domain/buildTimeline';
import {buildDonation} from '../../test/buildEntities';

function buildEvent(overrides) {
    return {orgName: null, actorId: null, actorRole: null, actorName: null, reason: null, note: null, ...overrides};
}

const donation = buildDonation({status: 'picked_up'});
const now = donation.windowStart;

test('orders events by seq, whatever their times', () => {
    const events = [buildEvent({type: 'assigned', seq: 2, at: 900}), buildEvent({type: 'picked_up', seq: 3, at: 100})];

    const timeline = buildTimeline(donation, events, 'donor', now);

    expect(timeline.map(entry => entry.title)).toEqual(['Picked up', 'Driver assigned', 'Created']);
});

test('shows one Created entry to the donor, who also reads the stored event', () => {
    const timeline = buildTimeline(donation, [buildEvent({type: 'created', seq: 0})], 'donor', now);

    expect(timeline).toMatchObject([{title: 'Created', detail: 'You'}]);
});

test('does not name the donor of an Open home donation', () => {
    const homeDonation = buildDonation({donorType: 'home', donorName: null});

    expect(buildTimeline(homeDonation, [], 'npo_admin', now)).toMatchObject([{detail: 'The donor'}]);
});

test('joins the actor, reason and note', () => {
    const event = buildEvent({type: 'pickup_failed', actorName: 'Sam', reason: 'food_gone', note: 'Sold out'});

    const [entry] = buildTimeline(donation, [event], 'donor', now);

    expect(entry.detail).toBe('Sam · The food was gone · “Sold out”');
});

test('labels the actor of a deleted account', () => {
    const [entry] = buildTimeline(donation, [buildEvent({type: 'picked_up', actorRole: 'driver'})], 'donor', now);

    expect(entry.detail).toBe('A former team member');
});

test('adds Expired at the deadline before the job has recorded it', () => {
    const openDonation = buildDonation();

    const [entry] = buildTimeline(openDonation, [], 'donor', openDonation.windowEnd + 1);

    expect(entry).toMatchObject({title: 'Expired', at: openDonation.windowEnd});
});
