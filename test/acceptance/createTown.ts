import {randomInt} from 'node:crypto';
import {getEmulatorDependencies} from '../../dev/emulatorDependencies';
import {getCollections} from '../../functions/src/core/collections';
import {calculateDistanceKm} from '../../src/domain/calculateDistanceKm';
import type {AddressInput, Coordinates} from '../../src/entities/Address';
import {createBuilders} from '../server/createBuilders';
import {createReaders} from '../server/createReaders';
import {buildAddressInput} from '../server/inputs';

// In the America/New_York zone, south of the seeded city.
const DEFAULT_GRID_ORIGIN = {lat: 32.5, lng: -84.5};
// About 50 km between cells.
const GRID = {stepDegrees: 0.5, rowCount: 14, columnCount: 8};
const TOWN_RADIUS_KM = 25;
const KM_PER_DEGREE_LATITUDE = 111.195;

/** All acceptance tests share one emulator project, so sign-in numbers are random instead of sequential. */
export function generateRandomPhone(): string {
    return `+1412${randomInt(2, 10)}${randomInt(2, 10)}${randomInt(10_000, 100_000)}`;
}

async function allocateCenter(gridOrigin: Coordinates): Promise<Coordinates> {
    const {firestore} = getEmulatorDependencies();
    const counter = firestore.doc('devCounters/towns');
    const townIndex = await firestore.runTransaction(async transaction => {
        const count = (await transaction.get(counter)).get('count') ?? 0;
        transaction.set(counter, {count: count + 1});
        return count;
    });
    const center = {
        lat: gridOrigin.lat + (townIndex % GRID.rowCount) * GRID.stepDegrees,
        lng: gridOrigin.lng + (Math.floor(townIndex / GRID.rowCount) % GRID.columnCount) * GRID.stepDegrees,
    };

    // Cells are reused when tests run repeatedly against one set of emulators.
    const openDonations = await getCollections(firestore).donations.where('status', '==', 'open').get();
    const leftovers = openDonations.docs.filter(doc => calculateDistanceKm(center, doc.data()) <= TOWN_RADIUS_KM);
    await Promise.all(leftovers.map(doc => doc.ref.delete()));
    return center;
}

/** An area that no other running test uses, with builders that place their users and donations in it. */
export async function createTown(gridOrigin: Coordinates = DEFAULT_GRID_ORIGIN) {
    const dependencies = getEmulatorDependencies();
    const builders = createBuilders(dependencies, generateRandomPhone);
    const center = await allocateCenter(gridOrigin);

    /** An address `northKm` and `eastKm` from the center, where the organizations are. */
    function buildAddress(northKm = 2, eastKm = 0, overrides: Partial<AddressInput> = {}): AddressInput {
        return buildAddressInput({
            text: '218 Alder Street',
            lat: center.lat + northKm / KM_PER_DEGREE_LATITUDE,
            lng: center.lng + eastKm / (KM_PER_DEGREE_LATITUDE * Math.cos((center.lat * Math.PI) / 180)),
            ...overrides,
        });
    }

    const organizationAddress = buildAddress(0, 0, {text: '400 Market Street', instructions: 'Loading dock B'});
    const townBuilders: Pick<typeof builders, 'createDonor' | 'createOrganization' | 'postDonation'> = {
        createDonor: overrides => builders.createDonor({address: buildAddress(), ...overrides}),
        createOrganization: overrides => builders.createOrganization({address: organizationAddress, ...overrides}),
        postDonation: (donor, overrides) => builders.postDonation(donor, {address: buildAddress(), ...overrides}),
    };

    return {...builders, ...townBuilders, ...createReaders(dependencies.firestore), dependencies, center, buildAddress};
}

export type Town = Awaited<ReturnType<typeof createTown>>;
