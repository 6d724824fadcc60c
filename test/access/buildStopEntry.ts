import type {StopKind} from '../../src/entities/Route';
import type {TestServer} from '../server/setUpTestServer';

/** What a driver's queue sends about the donation's stop of `kind`. */
export async function buildStopEntry(server: TestServer, donationId: string, kind: StopKind) {
    const [donation, stop] = await Promise.all([server.getDonation(donationId), server.getStop(donationId, kind)]);
    return {
        routeId: donation!.routeId!,
        stop: {stopId: stop!.id, donationId, kind},
        doneAt: server.clock.getTime(),
        note: 'Handed over at the door',
    };
}
