import {act, screen} from '@testing-library/react-native';
import {createStore} from 'zustand/vanilla';
import {buildInviteMessage} from '../../src/domain/inviteText';
import {createInvalidInputError} from '../../src/entities/OperationError';
import {DonorSetupScreen} from '../../src/screens/Onboarding/DonorSetupScreen';
import {JoinSetupScreen} from '../../src/screens/Onboarding/JoinSetupScreen';
import {OrganizationSetupScreen} from '../../src/screens/Onboarding/OrganizationSetupScreen';
import {RoleSetupScreen} from '../../src/screens/Onboarding/RoleSetupScreen';
import {buildAddress, buildUser} from '../../test/buildEntities';
import {enterText, pressButton} from '../../test/interactions';
import {renderScreen} from '../../test/renderScreen';

const SIGN_IN_PHONE = '+14125550199';
const removedMember = buildUser('driver', {role: null, orgId: null});

function renderSetup(element, user = null) {
    const session = createStore(() => ({status: 'needsRole', userId: 'user', user}));
    return renderScreen(element, {services: {session, account: {getSignInPhone: () => SIGN_IN_PHONE}}});
}

async function selectAddress(navigation, buttonName, address = buildAddress()) {
    await pressButton(buttonName);
    const [, {onSelect}] = navigation.open.mock.lastCall;
    await act(async () => onSelect(address));
}

test('a donor defaults to a home with the sign-in number', async () => {
    const {callOperation, navigation} = renderSetup(<DonorSetupScreen />);
    await enterText('Your name', 'Sam');
    await selectAddress(navigation, 'Add pickup address');

    await pressButton('Start donating');

    expect(callOperation.mock.lastCall.slice(0, 2)).toMatchObject([
        'registerDonor',
        {donorType: 'home', profile: {displayName: 'Sam', phone: {e164: SIGN_IN_PHONE}}},
    ]);
});

test('an incomplete form shows each error and sends nothing', async () => {
    const {callOperation} = renderSetup(<DonorSetupScreen />);

    await pressButton('Start donating');

    expect(screen.getByText('Enter your name.')).toBeOnTheScreen();
    expect(screen.getByText('Add an address.')).toBeOnTheScreen();
    expect(callOperation).not.toHaveBeenCalled();
});

test('an organization defaults to 15 km, and its address becomes the admin’s', async () => {
    const {callOperation, navigation} = renderSetup(<OrganizationSetupScreen />);
    await enterText('Organization name', 'Riverside Pantry');
    await enterText('Organization phone', '412 555 0100');
    await selectAddress(navigation, 'Add organization address');
    await enterText('Your name', 'Ada');

    await pressButton('Create organization');

    const address = {text: buildAddress().text};
    expect(callOperation.mock.lastCall[1]).toMatchObject({
        organization: {serviceRadiusKm: 15, address},
        profile: {address},
    });
});

test('correcting the organization’s address corrects the admin’s copy', async () => {
    const {navigation} = renderSetup(<OrganizationSetupScreen />);
    await selectAddress(navigation, 'Add organization address');

    await selectAddress(navigation, /^Change organization address/, buildAddress({text: '9 Dock Road'}));

    expect(screen.getByRole('button', {name: 'Change your address, 9 Dock Road'})).toBeOnTheScreen();
});

test('an address that the admin entered is not replaced by the organization’s', async () => {
    const {navigation} = renderSetup(<OrganizationSetupScreen />);
    await selectAddress(navigation, 'Add your address', buildAddress({text: '4 Elm Street'}));

    await selectAddress(navigation, 'Add organization address');

    expect(screen.getByRole('button', {name: 'Change your address, 4 Elm Street'})).toBeOnTheScreen();
});

test('the radius has a caption in miles', async () => {
    renderSetup(<OrganizationSetupScreen />);

    await enterText('Service radius', '40');

    expect(screen.getByText(/About 25 mi/)).toBeOnTheScreen();
});

test.each([
    ['0', 'The radius is at least 1 km.'],
    ['101', 'The radius is at most 100 km.'],
    ['2.5', 'Enter a whole number of km.'],
    ['far', 'Enter a radius in km.'],
])('refuses the radius %s', async (radiusText, expectedMessage) => {
    renderSetup(<OrganizationSetupScreen />);
    await enterText('Service radius', radiusText);

    await pressButton('Create organization');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('a removed member rejoins with only an invite code', async () => {
    const {callOperation} = renderSetup(<JoinSetupScreen />, removedMember);
    await enterText('Invite code', ' k7pm 3xwa');

    await pressButton('Join team');

    const {displayName, phone} = removedMember;
    expect(callOperation.mock.lastCall[1]).toMatchObject({inviteCode: 'K7PM3XWA', profile: {displayName, phone}});
});

test('a refused invite code is shown beside its field and kept', async () => {
    const {callOperation} = renderSetup(<JoinSetupScreen />, removedMember);
    callOperation.mockRejectedValue(createInvalidInputError({inviteCode: 'That invite code has expired.'}));
    await enterText('Invite code', 'K7PM 3XWA');

    await pressButton('Join team');

    expect(screen.getByLabelText('Invite code')).toHaveProp('accessibilityHint', 'That invite code has expired.');
    expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('K7PM 3XWA');
});

test('a pasted invite message gives its code', async () => {
    const {callOperation} = renderSetup(<JoinSetupScreen />, removedMember);
    await enterText('Invite code', buildInviteMessage({id: 'K7PM3XWA', role: 'driver', expiresAt: 0}, 'Food Bank'));

    await pressButton('Join team');

    expect(callOperation.mock.lastCall[1].inviteCode).toBe('K7PM3XWA');
});

test('an account without a profile can be deleted', async () => {
    const {navigation} = renderSetup(<RoleSetupScreen />);

    await pressButton('Delete account');

    expect(navigation.open).toHaveBeenCalledWith('Profile/DeleteAccount');
});
