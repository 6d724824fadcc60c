import {act, fireEvent, screen} from '@testing-library/react-native';
import {OperationError} from '../../src/entities/OperationError';
import {SettingsScreen} from '../../src/screens/Notifications/SettingsScreen';
import {DeleteAccountScreen} from '../../src/screens/Profile/DeleteAccountScreen';
import {EditScreen} from '../../src/screens/Profile/EditScreen';
import {OverviewScreen} from '../../src/screens/Profile/OverviewScreen';
import {buildRoute, buildUser} from '../../test/buildEntities';
import {enterText, pressButton} from '../../test/interactions';
import {renderScreen} from '../../test/renderScreen';

function renderProfile(element, user, options = {}) {
    const account = {
        getSignInPhone: () => '+14125550199',
        updatePreference: jest.fn().mockResolvedValue(),
        deleteAccount: jest.fn().mockResolvedValue(),
    };
    return renderScreen(element, {user, ...options, services: {account, ...options.services}});
}

function createRefusal(code, userMessage) {
    return new OperationError('Refused', {code, userMessage});
}

describe('editing', () => {
    test('saves an extension apart from the number', async () => {
        const {callOperation} = renderProfile(<EditScreen />, buildUser('donor'));
        await enterText('Contact phone', '(412) 555-0142 x23');

        await pressButton('Save');

        expect(callOperation.mock.lastCall[1].profile.phone).toEqual({e164: '+14125550142', extension: '23'});
    });

    test('keeps an unchanged foreign number', async () => {
        const phone = {e164: '+442079460958', extension: '7'};
        const {callOperation} = renderProfile(<EditScreen />, buildUser('driver', {phone}));

        await pressButton('Save');

        expect(callOperation.mock.lastCall[1]).toMatchObject({profile: {phone}, donorType: null});
    });

    test('a failed save keeps the form open with its input', async () => {
        const {callOperation, navigation} = renderProfile(<EditScreen />, buildUser('donor'));
        callOperation.mockRejectedValue(createRefusal('offline', 'You’re offline.'));
        await enterText('Business name', 'Juniper Kitchen');

        await pressButton('Save');

        expect(screen.getByText('You’re offline.')).toBeOnTheScreen();
        expect(screen.getByLabelText('Business name')).toHaveDisplayValue('Juniper Kitchen');
        expect(navigation.close).not.toHaveBeenCalled();
    });
});

describe('settings', () => {
    test.each([
        ['donor', /Weekly donations/, 'Donor/Weekly'],
        ['npo_member', /Team/, 'Team/Members'],
        ['driver', /Days off/, 'Driver/DaysOff'],
    ])('links a %s to the role’s own screen', async (role, buttonName, expectedScreenName) => {
        const {navigation} = renderProfile(<OverviewScreen />, buildUser(role));

        await pressButton(buttonName);

        expect(navigation.open).toHaveBeenCalledWith(expectedScreenName);
    });

    test('saves the unit system', async () => {
        const {account} = renderProfile(<OverviewScreen />, buildUser('donor'));

        await act(async () => fireEvent.press(screen.getByRole('radio', {name: 'lb, mi, °F'})));

        expect(account.updatePreference).toHaveBeenCalledWith('donor', 'unitSystem', 'imperial');
    });

    test('refuses a preference change offline', async () => {
        const {account} = renderProfile(<OverviewScreen />, buildUser('donor'), {isOffline: true});

        await act(async () => fireEvent.press(screen.getByRole('radio', {name: 'lb, mi, °F'})));

        expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
        expect(account.updatePreference).not.toHaveBeenCalled();
    });

    test('muting a type keeps the other muted types', async () => {
        const preferences = {unitSystem: 'metric', mutedNotificationTypes: ['matched']};
        const {account} = renderProfile(<SettingsScreen />, buildUser('donor', {preferences}));

        await act(async () => fireEvent(screen.getByRole('switch', {name: 'Expiring soon'}), 'valueChange', false));

        expect(account.updatePreference).toHaveBeenCalledWith('donor', 'mutedNotificationTypes', [
            'matched',
            'expiring',
        ]);
    });

    test('sign-out tells a driver that the queue is kept', async () => {
        const {stopQueue} = renderProfile(<OverviewScreen />, buildUser('driver'));
        await act(() => stopQueue.startRoute(buildRoute()));

        await pressButton('Sign out');

        expect(screen.getByText(/1 queued stop update\. Nothing is lost/)).toBeOnTheScreen();
    });
});

describe('account deletion', () => {
    function renderDeletion(role, {closesOrganization = false} = {}) {
        const stopQueue = {sendAll: jest.fn().mockResolvedValue(), eraseAccount: jest.fn().mockResolvedValue()};
        const rendered = renderProfile(<DeleteAccountScreen />, buildUser(role), {services: {stopQueue}});
        rendered.callOperation.mockResolvedValue({closesOrganization});
        return rendered;
    }

    test('deletes the user and the stored queue after confirmation', async () => {
        const {account, stopQueue} = renderDeletion('driver');

        await pressButton('Delete my account');
        await pressButton('Delete');

        expect(account.deleteAccount).toHaveBeenCalled();
        expect(stopQueue.eraseAccount).toHaveBeenCalledWith('driver');
    });

    test('deletes nothing when the user declines', async () => {
        const {account} = renderDeletion('donor');

        await pressButton('Delete my account');
        await pressButton('Keep account');

        expect(account.deleteAccount).not.toHaveBeenCalled();
    });

    test('stops when the queue cannot be sent', async () => {
        const {stopQueue, callOperation} = renderDeletion('driver');
        stopQueue.sendAll.mockRejectedValue(createRefusal('timeout', 'This is taking too long.'));

        await pressButton('Delete my account');

        expect(screen.getByText('This is taking too long.')).toBeOnTheScreen();
        expect(callOperation).not.toHaveBeenCalled();
    });

    test('sends an admin with other staff to Team', async () => {
        const {callOperation, navigation} = renderDeletion('npo_admin');
        callOperation.mockRejectedValue(createRefusal('conflict', 'You’re the only admin.'));

        await pressButton('Delete my account');
        await pressButton('Choose a new admin');

        expect(navigation.open).toHaveBeenCalledWith('Team/Members');
    });

    test('warns the last staff member that the organization closes', async () => {
        renderDeletion('npo_admin', {closesOrganization: true});

        await pressButton('Delete my account');

        expect(screen.getByText('Delete your account and close the organization?')).toBeOnTheScreen();
    });
});
