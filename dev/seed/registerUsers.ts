import type {Dependencies} from '../../functions/src/core/Dependencies';
import type {AddressInput} from '../../src/entities/Address';
import type {InviteRole} from '../../src/entities/Organization';
import type {DonorType} from '../../src/entities/User';
import {createBuilders, type TestOrganization, type TestUser} from '../../test/server/createBuilders';
import {testPhones} from '../testLogins';

export interface SeedDonor extends TestUser {
    address: AddressInput;
}

function buildAddress(street: string, postalCode: string, lat: number, lng: number, instructions = ''): AddressInput {
    return {text: `${street}, Pittsburgh, PA ${postalCode}`, lat, lng, isExact: true, instructions};
}

/** Registers the fictional donors, organizations and drivers of the sample city. */
export async function registerUsers(dependencies: Dependencies) {
    const getBuilders = (phone: string) => createBuilders(dependencies, () => phone);

    async function registerDonor(phone: string, displayName: string, donorType: DonorType, address: AddressInput) {
        return {...(await getBuilders(phone).createDonor({displayName, donorType, address})), address};
    }

    function registerOrganization(phone: string, name: string, address: AddressInput) {
        return getBuilders(phone).createOrganization({name, address, phone: {e164: phone}});
    }

    function inviteUser(organization: TestOrganization, role: InviteRole, phone: string, displayName: string) {
        const {addDriver, addMember} = getBuilders(phone);
        return (role === 'driver' ? addDriver : addMember)(organization, {displayName});
    }

    const pantry = await registerOrganization(
        testPhones.admin,
        'Eastside Pantry',
        buildAddress('61 Larkspur Way', '15206', 40.4612, -79.9253, 'Loading dock on the left'),
    );

    return {
        pantry,
        shelter: await registerOrganization(
            testPhones.shelterAdmin,
            'Harbor Shelter',
            buildAddress('905 Ferry Row', '15212', 40.4531, -80.0052, 'Kitchen entrance, ring the bell'),
        ),
        staff: await inviteUser(pantry, 'npo_member', testPhones.staff, 'Noor Aziz'),
        driver: await inviteUser(pantry, 'driver', testPhones.driver, 'Sam Rivera'),
        secondDriver: await inviteUser(pantry, 'driver', testPhones.secondDriver, 'Inés Duarte'),
        restaurant: await registerDonor(
            testPhones.restaurant,
            'Juniper Kitchen',
            'business',
            buildAddress('218 Alder Street', '15209', 40.5012, -79.9868, 'Back door, ring twice'),
        ),
        grocer: await registerDonor(
            testPhones.grocer,
            'Corner Market',
            'business',
            buildAddress('940 Mill Avenue', '15218', 40.4198, -79.8721, 'Ask for the duty manager'),
        ),
        bakery: await registerDonor(
            testPhones.bakery,
            'Three Rivers Bread',
            'business',
            buildAddress('33 Kiln Street', '15210', 40.4065, -79.9874, 'Racks are by the side gate'),
        ),
        household: await registerDonor(
            testPhones.household,
            'Maya Lindqvist',
            'home',
            buildAddress('7 Quince Court', '15238', 40.5236, -79.8562, 'On the porch, in the blue cooler'),
        ),
    };
}
