import {buildAddressInput} from '../../../test/server/inputs';
import {setUpTestServer} from '../../../test/server/setUpTestServer';

const server = setUpTestServer();
const userWithoutProfile = server.getActor('newUser');

test('lists every candidate of an ambiguous address', async () => {
    const {candidates} = await userWithoutProfile.call('geocodeAddress', {
        text: '1 Main St, Springfield',
        countryCode: null,
    });

    expect(candidates.map(({town}) => town)).toEqual(['Springfield, IL', 'Springfield, MA']);
});

test('adds the town and time zone of the pin', async () => {
    const address = buildAddressInput({lat: 39.8, lng: -89.64});

    await expect(userWithoutProfile.call('resolveAddress', {address})).resolves.toEqual({
        address: {...address, town: 'Springfield, IL', timeZone: 'America/Chicago'},
    });
});

test('never uses the typed address as the town', async () => {
    jest.spyOn(server.dependencies.geocoder, 'findNearestTown').mockReturnValueOnce(null);

    const {address} = await userWithoutProfile.call('resolveAddress', {address: buildAddressInput()});

    expect(address.town).toBe('Rural area');
});

test.each([
    ['geocodeAddress', {text: 'Pittsburgh'}],
    ['resolveAddress', {address: buildAddressInput()}],
])('%s refuses a caller who is signed out', async (operation, input) => {
    await expect(server.signedOut.call(operation, input)).rejects.toMatchObject({details: {code: 'unauthenticated'}});
});
