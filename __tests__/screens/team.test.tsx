import {screen} from '@testing-library/react-native';
import {DAY_MS} from '../../src/domain/durations';
import {toCelsius} from '../../src/domain/units';
import {listTimeZoneOptions} from '../../src/screens/Team/listTimeZoneOptions';
import {MembersScreen} from '../../src/screens/Team/MembersScreen';
import {OrganizationScreen} from '../../src/screens/Team/OrganizationScreen';
import {buildOrganizationQuery} from '../../src/services/queries/documentQueries';
import {buildMembersQuery, buildUnusedInvitesQuery} from '../../src/services/queries/teamQueries';
import {buildMember, buildOrganization, buildUser} from '../../test/buildEntities';
import {enterText, pressButton} from '../../test/interactions';
import {renderScreen} from '../../test/renderScreen';

const driver = buildMember();
const invite = {id: 'K7PM3XWA', orgId: 'org', role: 'driver', expiresAt: Date.now() + DAY_MS, usedBy: null};
const queries = [
    [buildOrganizationQuery('org'), [buildOrganization()]],
    [buildMembersQuery('org'), [driver, buildMember({id: 'mina', role: 'npo_member', displayName: 'Mina Patel'})]],
    [buildUnusedInvitesQuery('org'), [invite, {...invite, id: 'EXP2RED2', expiresAt: 0}]],
];

function renderTeam(role = 'npo_admin') {
    return renderScreen(<MembersScreen />, {user: buildUser(role), queries});
}

function renderSettings(unitSystem) {
    const user = buildUser('npo_admin', {preferences: {unitSystem, mutedNotificationTypes: []}});
    return renderScreen(<OrganizationScreen />, {user, queries});
}

test('staff can call a driver', async () => {
    const {adapters} = renderTeam('npo_member');
    jest.spyOn(adapters.links, 'openDialer');

    await pressButton('Call Diego Novak');

    expect(adapters.links.openDialer).toHaveBeenCalledWith(driver.phone);
});

test('staff get no admin controls', () => {
    renderTeam('npo_member');

    expect(screen.queryAllByRole('button', {name: /Invite|Manage|Edit organization|K7PM/})).toEqual([]);
});

test('lists only invites that have not expired', () => {
    renderTeam();

    expect(screen.getByText(/K7PM 3XWA/)).toBeOnTheScreen();
    expect(screen.queryByText(/EXP2 RED2/)).toBeNull();
});

test('shares the code with the organization’s name', async () => {
    const {adapters} = renderTeam();
    jest.spyOn(adapters.sharing, 'shareText');
    await pressButton(/K7PM 3XWA/);

    await pressButton('Share invite');

    expect(adapters.sharing.shareText).toHaveBeenCalledWith(expect.stringMatching(/Riverside Pantry.*K7PM 3XWA/));
});

test('revokes an invite after confirmation', async () => {
    const {callOperation} = renderTeam();
    await pressButton(/K7PM 3XWA/);
    await pressButton('Revoke invite');
    expect(callOperation).not.toHaveBeenCalled();

    await pressButton('Revoke');

    expect(callOperation).toHaveBeenCalledWith('revokeInvite', {inviteCode: invite.id}, expect.anything());
});

test('hands the admin role to a staff member', async () => {
    const {callOperation} = renderTeam();
    await pressButton('Manage Mina Patel');

    await pressButton('Make admin');
    await pressButton('Hand over');

    expect(callOperation).toHaveBeenCalledWith('transferAdminRole', {memberId: 'mina'}, expect.anything());
});

test('does not offer the admin role to a driver', async () => {
    renderTeam();

    await pressButton('Manage Diego Novak');

    expect(screen.queryByRole('button', {name: 'Make admin'})).toBeNull();
});

test('stores limits that were typed in °F as °C', async () => {
    const {callOperation} = renderSettings('imperial');
    await enterText('Frozen limit', '-4');

    await pressButton('Save');

    expect(callOperation.mock.lastCall[1].organization.temperatureLimits).toEqual({chilled: 5, frozen: -20});
});

test('keeps a limit that was not touched exactly', async () => {
    const temperatureLimits = {chilled: toCelsius(40, 'imperial'), frozen: toCelsius(0, 'imperial')};
    const {callOperation} = renderScreen(<OrganizationScreen />, {
        user: buildUser('npo_admin'),
        queries: [[buildOrganizationQuery('org'), [buildOrganization({temperatureLimits})]]],
    });

    await pressButton('Save');

    expect(callOperation.mock.lastCall[1].organization.temperatureLimits).toEqual(temperatureLimits);
});

test('refuses a limit that is not a number', async () => {
    renderSettings('metric');
    await enterText('Chilled limit', 'cold');

    await pressButton('Save');

    expect(screen.getByText('Enter a temperature.')).toBeOnTheScreen();
});

test('offers the time zones of the organization’s country only', () => {
    const options = listTimeZoneOptions(['America/New_York']);

    expect(options).toContainEqual({value: 'America/Chicago', label: 'Central Time (Chicago)'});
    expect(options.map(option => option.value)).not.toContain('America/Toronto');
});

test('offers a time zone that the zone list lacks', () => {
    expect(listTimeZoneOptions(['Etc/GMT+5'])).toEqual([{value: 'Etc/GMT+5', label: 'GMT+5'}]);
});
