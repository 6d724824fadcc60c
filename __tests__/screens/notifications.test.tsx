import {act, screen} from '@testing-library/react-native';
import {createStore} from 'zustand/vanilla';
import {ListScreen} from '../../src/screens/Notifications/ListScreen';
import {startNotifications} from '../../src/services/notifications/startNotifications';
import {buildDonationQuery, buildUserQuery} from '../../src/services/queries/documentQueries';
import {buildDonorActiveQuery} from '../../src/services/queries/donationQueries';
import {buildNotificationsQuery, buildUnreadNotificationsQuery} from '../../src/services/queries/notificationQueries';
import {buildDonation, buildUser} from '../../test/buildEntities';
import {createFakeAdapters} from '../../test/fakeAdapters';
import {pressButton} from '../../test/interactions';
import {renderScreen} from '../../test/renderScreen';

const flushPromises = () => new Promise(resolve => setImmediate(resolve));

function buildNotification(createdAt, overrides = {}) {
    const id = `notification${createdAt}`;
    return {
        id,
        userId: 'donor',
        donationId: 'donation',
        type: 'matched',
        title: id,
        body: 'Claimed.',
        readAt: null,
        createdAt,
        ...overrides,
    };
}

function startService(user = buildUser('donor'), {launchTap = null} = {}) {
    const listenersByKey = new Map();
    const adapters = {
        ...createFakeAdapters(),
        navigation: {open: jest.fn(), selectTab: jest.fn(), setTabBadge: jest.fn()},
    };
    const {dispatchTap} = adapters.localNotifications;
    for (const methodName of ['requestPermission', 'show', 'cancelAll']) {
        jest.spyOn(adapters.localNotifications, methodName);
    }
    const services = {
        adapters,
        callOperation: jest.fn().mockResolvedValue(null),
        notifications: {markRead: jest.fn().mockResolvedValue()},
        session: createStore(() => ({status: 'loading', userId: null, user: null})),
        connection: createStore(() => ({isNetworkConnected: true, isServerReachable: true})),
        liveQueries: {
            watchQuery({key}, listener) {
                listenersByKey.set(key, listener);
                return () => listenersByKey.delete(key);
            },
        },
    };
    if (launchTap) {
        dispatchTap(launchTap);
    }
    startNotifications(services);
    services.session.setState({status: 'ready', userId: user.id, user});

    function emitItems(query, items, status = 'live') {
        listenersByKey.get(query.key)({status, items});
        return flushPromises();
    }

    return {
        ...services,
        ...adapters,
        dispatchTap,
        emitItems,
        emitUnread: (items, status?) => emitItems(buildUnreadNotificationsQuery(user.id), items, status),
        listShownIds: () => adapters.localNotifications.show.mock.calls.map(([{id}]) => id),
    };
}

describe('local notifications', () => {
    test('the backlog sets the badge and is not shown', async () => {
        const service = startService();

        await service.emitUnread([buildNotification(1)], 'pending');
        await service.emitUnread([buildNotification(2), buildNotification(1)]);

        expect(service.navigation.setTabBadge).toHaveBeenLastCalledWith('Alerts', 2);
        expect(service.listShownIds()).toEqual([]);
    });

    test('a new notification is shown once', async () => {
        const service = startService();
        await service.emitUnread([]);

        await service.emitUnread([buildNotification(1)]);
        await service.emitUnread([buildNotification(2), buildNotification(1)]);

        expect(service.listShownIds()).toEqual(['notification1', 'notification2']);
    });

    test('an older notification that enters the limited query is not shown', async () => {
        const service = startService();
        await service.emitUnread([buildNotification(2)]);

        await service.emitUnread([buildNotification(1)]);

        expect(service.listShownIds()).toEqual([]);
    });

    test('four notifications that arrive at once are shown as one summary', async () => {
        const service = startService();
        await service.emitUnread([]);

        await service.emitUnread([4, 3, 2, 1].map(createdAt => buildNotification(createdAt, {title: 'Claimed'})));

        expect([...service.localNotifications.shown.values()]).toMatchObject([
            {title: '4 new alerts', body: 'Claimed'},
        ]);
    });

    test('a notification that is read leaves the device', async () => {
        const service = startService();
        await service.emitUnread([]);
        await service.emitUnread([buildNotification(2), buildNotification(1)]);

        await service.emitUnread([buildNotification(2)]);

        expect([...service.localNotifications.shown.keys()]).toEqual(['notification2']);
    });

    test('the summary leaves the device once all notifications are read', async () => {
        const service = startService();
        await service.emitUnread([]);
        await service.emitUnread([4, 3, 2, 1].map(createdAt => buildNotification(createdAt)));

        await service.emitUnread([]);

        expect(service.localNotifications.shown.size).toBe(0);
    });

    test('a muted type is not shown', async () => {
        const service = startService(buildUser('donor', {preferences: {mutedNotificationTypes: ['expiring']}}));
        await service.emitUnread([]);

        await service.emitUnread([buildNotification(2), buildNotification(1, {type: 'expiring'})]);

        expect(service.listShownIds()).toEqual(['notification2']);
    });

    test.each(['signedOut', 'needsRole'])('the status %s clears the badge and all notifications', async status => {
        const service = startService();
        await service.emitUnread([buildNotification(1)]);

        service.session.setState({status});

        expect(service.navigation.setTabBadge).toHaveBeenLastCalledWith('Alerts', 0);
        expect(service.localNotifications.cancelAll).toHaveBeenCalledTimes(1);
    });

    test('a donor is asked for permission at the first active donation', async () => {
        const service = startService();
        await service.emitItems(buildDonorActiveQuery('donor'), []);
        expect(service.localNotifications.requestPermission).not.toHaveBeenCalled();

        await service.emitItems(buildDonorActiveQuery('donor'), [buildDonation()]);

        expect(service.localNotifications.requestPermission).toHaveBeenCalledTimes(1);
    });
});

describe('taps', () => {
    test('the tap that launched the app opens the donation once the user is known', async () => {
        const service = startService(buildUser('donor'), {launchTap: {donationId: 'donation'}});
        await flushPromises();

        expect(service.navigation.open).toHaveBeenCalledWith('Donation/Detail', {donationId: 'donation'});
    });

    test('a driver’s own donation opens', async () => {
        const service = startService(buildUser('driver'));

        service.dispatchTap({donationId: 'donation'});
        await service.emitItems(buildDonationQuery('donation'), [buildDonation({status: 'assigned'})]);

        expect(service.navigation.open).toHaveBeenCalledWith('Donation/Detail', {donationId: 'donation'});
    });

    test('a donation that is no longer the driver’s opens the route', async () => {
        const service = startService(buildUser('driver'));

        service.dispatchTap({donationId: 'donation'});
        await service.emitItems(buildDonationQuery('donation'), undefined, 'denied');

        expect(service.navigation.selectTab).toHaveBeenCalledWith('Route');
        expect(service.navigation.open).not.toHaveBeenCalled();
    });
});

describe('push token', () => {
    test.each([
        ['signedOut', 1],
        ['needsRole', 0],
    ])('the status %s deletes it from the device %d times', (status, expectedCallCount) => {
        const service = startService();
        const deleteToken = jest.spyOn(service.pushToken, 'deleteToken');

        service.session.setState({status});

        expect(deleteToken).toHaveBeenCalledTimes(expectedCallCount);
    });

    test('is not registered again after another device or a sign-out replaces it', async () => {
        const service = startService();

        await service.emitItems(buildUserQuery('donor'), [buildUser('donor')]);
        await service.emitItems(buildUserQuery('donor'), [buildUser('donor', {pushToken: 'otherDevice'})]);

        expect(service.callOperation).toHaveBeenCalledTimes(1);
    });

    test('is registered at the next server result after a failure', async () => {
        jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
        const service = startService();
        service.callOperation.mockRejectedValueOnce(new Error('Request timed out'));

        await service.emitItems(buildUserQuery('donor'), [buildUser('donor')]);
        await service.emitItems(buildUserQuery('donor'), [buildUser('donor')]);

        expect(service.callOperation).toHaveBeenCalledTimes(2);
    });
});

describe('list', () => {
    async function renderList(queries) {
        const notifications = {markRead: jest.fn().mockResolvedValue()};
        const rendered = renderScreen(<ListScreen />, {user: buildUser('donor'), queries, services: {notifications}});
        await act(flushPromises);
        return rendered;
    }

    test('pressing an unread row marks it read and opens its donation', async () => {
        const {notifications, navigation} = await renderList([
            [buildNotificationsQuery('donor', 20), [buildNotification(1)]],
        ]);

        await pressButton(/^Unread\. notification1/);

        expect(notifications.markRead).toHaveBeenCalledWith('notification1');
        expect(navigation.open).toHaveBeenCalledWith('Donation/Detail', {donationId: 'donation'});
    });

    test('shows no empty state before the first result', async () => {
        await renderList([]);

        expect(screen.queryByText('No alerts yet')).toBeNull();
    });
});
