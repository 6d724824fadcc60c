import {act, fireEvent, render, screen, within} from '@testing-library/react-native';
import {useEffect} from 'react';
import {Text} from 'react-native';
import {Navigation} from 'react-native-navigation';
import {ApplicationMock, mockNativeComponents, VISIBLE_SCREEN_TEST_ID} from 'react-native-navigation/Mock';
import {createNativeNavigation} from '../../src/adapters/native/createNativeNavigation';
import {screenDefinitions} from '../../src/navigation/screenDefinitions';
import {useCloseGuard} from '../../src/navigation/useCloseGuard';
import {useIsScreenVisible} from '../../src/navigation/useIsScreenVisible';
import {useNavigation} from '../../src/navigation/useNavigation';

// The screen registry imports every screen, and this module needs Expo's native runtime at import.
jest.mock('expo-image-manipulator', () => ({}));

const navigationByScreen = {};
let emitAppLaunched;

function ProbeScreen({name, donationId, onCloseAttempt}) {
    const navigation = useNavigation();
    useEffect(() => {
        navigationByScreen[name] = navigation;
    }, [name, navigation]);
    useCloseGuard(Boolean(onCloseAttempt), onCloseAttempt ?? (() => undefined));
    return (
        <>
            <Text testID="screen-name">{name}</Text>
            <Text>{`${name} ${useIsScreenVisible() ? 'visible' : 'hidden'}`}</Text>
            <Text>{donationId}</Text>
        </>
    );
}

/** Runs `action`, then waits for the command queue and for the library mock's deferred appearance events. */
async function run(action) {
    await act(async () => void action());
    await act(() => new Promise(resolve => setImmediate(resolve)));
}

function getVisibleScreen() {
    return within(screen.getByTestId(VISIBLE_SCREEN_TEST_ID));
}

function getVisibleScreenName() {
    return getVisibleScreen().getByTestId('screen-name').props.children;
}

async function launchApp(root, beforeLaunch = _navigation => undefined) {
    const navigation = createNativeNavigation();
    navigation.registerScreens(Screen => Screen);
    if (root) {
        navigation.setRoot(root);
    }
    beforeLaunch(navigation);
    await run(emitAppLaunched);
    render(<ApplicationMock entryPoint={() => undefined} />);
    await run(() => undefined);
    return navigation;
}

beforeEach(() => {
    mockNativeComponents();
    // The library's mock emits the launch event only once, during registration.
    jest.spyOn(Navigation.events(), 'registerAppLaunchedListener').mockImplementation(listener => {
        emitAppLaunched = listener;
    });
    for (const [name, definition] of Object.entries(screenDefinitions)) {
        jest.spyOn(definition, 'getComponent').mockReturnValue(props => <ProbeScreen name={name} {...props} />);
    }
});

afterEach(() => jest.restoreAllMocks());

describe('roots', () => {
    test('dismisses the modals on iOS before it replaces the root', async () => {
        const navigation = await launchApp({role: 'npo_member'});
        await run(() => navigation.open('Nonprofit/AssignDriver', {donationIds: []}));
        const commandNames = [];
        const subscription = Navigation.events().registerCommandListener(name => commandNames.push(name));

        await run(() => navigation.setRoot({screenName: 'Onboarding/RoleSetup'}));
        subscription.remove();

        expect(commandNames).toEqual(['dismissAllModals', 'setRoot']);
    });

    test('shows the launch screen until a root is set', async () => {
        await launchApp();

        expect(getVisibleScreenName()).toBe('Onboarding/Launch');
    });

    test.each([
        ['donor', ['Donations', 'Impact', 'Alerts', 'Profile']],
        ['npo_admin', ['Nearby', 'Pickups', 'Impact', 'Alerts', 'Profile']],
        ['npo_member', ['Nearby', 'Pickups', 'Impact', 'Alerts', 'Profile']],
        ['driver', ['Route', 'Impact', 'Alerts', 'Profile']],
    ])('shows the tabs of role %s', async (role, expectedLabels) => {
        await launchApp({role});

        const labels = getVisibleScreen().getAllByText(/^[A-Z][a-z]+$/);

        expect(labels.map(label => label.props.children)).toEqual(expectedLabels);
    });

    test('keeps open screens when the same root is set again', async () => {
        const navigation = await launchApp({role: 'donor'});
        await run(() => navigation.open('Donor/DonationForm'));

        await run(() => navigation.setRoot({role: 'donor'}));

        expect(getVisibleScreenName()).toBe('Donor/DonationForm');
    });

    test('dismisses modals when the root changes', async () => {
        const navigation = await launchApp({role: 'donor'});
        await run(() => navigation.open('Donor/DonationForm'));

        await run(() => navigation.setRoot({screenName: 'Onboarding/Welcome'}));

        expect(getVisibleScreenName()).toBe('Onboarding/Welcome');
    });

    test('ignores a screen of the previous root', async () => {
        const navigation = await launchApp({role: 'donor'});
        await run(() => navigation.setRoot({screenName: 'Onboarding/Welcome'}));

        await run(() => navigationByScreen['Donor/Home'].open('Donor/DonationForm'));

        expect(getVisibleScreenName()).toBe('Onboarding/Welcome');
    });

    test('sets the root again when Android recreates the activity', async () => {
        const navigation = await launchApp({role: 'driver'});
        await run(() => navigation.open('Driver/DaysOff'));

        await run(emitAppLaunched);

        expect(getVisibleScreenName()).toBe('Driver/Route');
    });
});

describe('opening and closing', () => {
    test('passes props to the opened screen', async () => {
        await launchApp({role: 'donor'});

        await run(() => navigationByScreen['Donor/Home'].open('Donation/Detail', {donationId: 'donation-1'}));

        expect(getVisibleScreen().getByText('donation-1')).toBeTruthy();
    });

    test('opens one screen on a double tap', async () => {
        await launchApp({role: 'donor'});
        const openDetail = () => navigationByScreen['Donor/Home'].open('Donation/Detail', {donationId: 'donation-1'});

        await run(() => [openDetail(), openDetail()]);

        expect(screen.getAllByText('donation-1')).toHaveLength(1);
    });

    test('pops one screen when close is called twice', async () => {
        const navigation = await launchApp({role: 'npo_admin'});
        await run(() => navigation.open('Team/Members'));
        await run(() => navigation.open('Donation/Detail', {donationId: 'donation-1'}));
        const {close} = navigationByScreen['Donation/Detail'];

        await run(() => [close(), close()]);

        expect(getVisibleScreenName()).toBe('Team/Members');
    });

    test('pushes onto the tab that the user selected', async () => {
        const navigation = await launchApp({role: 'donor'});
        await run(() => fireEvent.press(getVisibleScreen().getByText('Alerts')));

        await run(() => navigation.open('Donation/Detail', {donationId: 'donation-1'}));

        expect(getVisibleScreenName()).toBe('Donation/Detail');
    });

    test('pushes above an open modal', async () => {
        const navigation = await launchApp({role: 'donor'});
        await run(() => navigation.open('Donor/DonationForm'));

        await run(() => navigation.open('Donation/Detail', {donationId: 'donation-1'}));

        expect(getVisibleScreenName()).toBe('Donation/Detail');
    });

    test('returns to the opener from a screen that was opened while a modal closed', async () => {
        const navigation = await launchApp({role: 'donor'});
        await run(() => navigation.open('Donor/DonationForm'));
        await run(() => {
            const {close, open} = navigationByScreen['Donor/DonationForm'];
            close();
            open('Donation/Detail', {donationId: 'donation-1'});
        });

        await run(() => navigationByScreen['Donation/Detail'].close());

        expect(getVisibleScreenName()).toBe('Donor/Home');
    });

    test('closes modals when a tab is selected', async () => {
        const navigation = await launchApp({role: 'npo_member'});
        await run(() => navigation.open('Nonprofit/AssignDriver', {donationIds: []}));

        await run(() => navigationByScreen['Nonprofit/AssignDriver'].selectTab('Pickups'));

        expect(getVisibleScreenName()).toBe('Nonprofit/Pickups');
    });

    test('reports only the top screen as visible', async () => {
        const navigation = await launchApp({role: 'donor'});

        await run(() => navigation.open('Donor/DonationForm'));

        expect(screen.getByText('Donor/Home hidden')).toBeTruthy();
        expect(screen.getByText('Donor/DonationForm visible')).toBeTruthy();
    });

    test('changes the title', async () => {
        const navigation = await launchApp({role: 'donor'});
        await run(() => navigation.open('Donor/DonationForm'));

        await run(() => navigationByScreen['Donor/DonationForm'].setTitle('Changed title'));

        expect(getVisibleScreen().getByText('Changed title')).toBeTruthy();
    });
});

describe('close guard', () => {
    test('the close button dismisses an unguarded modal', async () => {
        const navigation = await launchApp({role: 'donor'});
        await run(() => navigation.open('Donor/DonationForm'));

        await run(() => fireEvent.press(screen.getByTestId('close-button')));

        expect(getVisibleScreenName()).toBe('Donor/Home');
    });

    test.each([
        ['Donor/DonationForm', 'close-button'],
        ['Team/Members', 'back-button'],
    ])('%s receives a press on %s and stays open', async (name, buttonTestId) => {
        const onCloseAttempt = jest.fn();
        const navigation = await launchApp({role: 'donor'});
        await run(() => navigation.open(name, {onCloseAttempt}));

        await run(() => fireEvent.press(getVisibleScreen().getByTestId(buttonTestId)));

        expect(onCloseAttempt).toHaveBeenCalledTimes(1);
        expect(getVisibleScreenName()).toBe(name);
    });

    test('close bypasses the guard', async () => {
        const navigation = await launchApp({role: 'donor'});
        await run(() => navigation.open('Donor/DonationForm', {onCloseAttempt: jest.fn()}));

        await run(() => navigationByScreen['Donor/DonationForm'].close());

        expect(getVisibleScreenName()).toBe('Donor/Home');
    });
});

describe('notification tap on a cold start', () => {
    const openDetail = navigation => navigation.open('Donation/Detail', {donationId: 'donation-1'});

    test('opens the screen once the tabs are shown', async () => {
        const navigation = await launchApp(undefined, openDetail);

        await run(() => navigation.setRoot({role: 'donor'}));

        expect(getVisibleScreenName()).toBe('Donation/Detail');
    });

    test('is discarded when the user is signed out', async () => {
        const navigation = await launchApp(undefined, openDetail);
        await run(() => navigation.setRoot({screenName: 'Onboarding/Welcome'}));

        await run(() => navigation.setRoot({role: 'donor'}));

        expect(getVisibleScreenName()).toBe('Donor/Home');
    });
});

describe('tab badge', () => {
    test.each([
        [3, '3'],
        [100, '99+'],
    ])('shows a count of %i, set before the launch, as %s', async (count, expectedBadge) => {
        await launchApp({role: 'donor'}, navigation => navigation.setTabBadge('Alerts', count));

        expect(getVisibleScreen().getByText(expectedBadge)).toBeTruthy();
    });

    test('is removed by a count of 0', async () => {
        const navigation = await launchApp({role: 'donor'}, adapter => adapter.setTabBadge('Alerts', 3));

        await run(() => navigation.setTabBadge('Alerts', 0));

        expect(getVisibleScreen().queryByText(/^\d+$/)).toBeNull();
    });
});

describe('selecting a tab from outside a screen', () => {
    test('closes a pushed screen', async () => {
        const navigation = await launchApp({role: 'driver'});
        await run(() => navigation.open('Driver/DaysOff'));

        await run(() => navigation.selectTab('Route'));

        expect(getVisibleScreenName()).toBe('Driver/Route');
    });

    test('leaves an open modal in place', async () => {
        const navigation = await launchApp({role: 'donor'});
        await run(() => navigation.open('Donor/DonationForm'));

        await run(() => navigation.selectTab('Alerts'));

        expect(getVisibleScreenName()).toBe('Donor/DonationForm');
    });
});
