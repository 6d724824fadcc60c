import {ChipGroup} from '../../components/ChipGroup';
import {ListRow} from '../../components/ListRow';
import type {Option} from '../../components/Option';
import {RowGroup} from '../../components/RowGroup';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SectionHeader} from '../../components/SectionHeader';
import {formatNotificationSummary} from '../../domain/notificationSettings';
import {isStaffRole, type UnitSystem} from '../../entities/User';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useServices} from '../../hooks/useServices';
import {useNavigation} from '../../navigation/useNavigation';
import {ConnectionBanner} from '../shared/ConnectionBanner';
import {useOnlineWrite} from '../shared/useOnlineWrite';
import {IdentityCard} from './IdentityCard';
import {useSignOut} from './useSignOut';

const UNIT_OPTIONS: Option<UnitSystem>[] = [
    {value: 'metric', label: 'kg, km, °C'},
    {value: 'imperial', label: 'lb, mi, °F'},
];

export function OverviewScreen() {
    const {account} = useServices();
    const {id, role, preferences} = useCurrentUser();
    const {open} = useNavigation();
    const runWrite = useOnlineWrite();
    const signOut = useSignOut();

    return (
        <Screen isScrollable banner={<ConnectionBanner />}>
            <ScreenHeader eyebrow="Account and settings" title="Profile" />
            <IdentityCard />
            <RowGroup>
                {isStaffRole(role) && (
                    <ListRow
                        icon="account-group-outline"
                        title="Team"
                        subtitle={role === 'npo_admin' ? 'People, invites and organization' : 'Staff and drivers'}
                        onPress={() => open('Team/Members')}
                    />
                )}
                {role === 'driver' && (
                    <ListRow
                        icon="calendar-remove-outline"
                        title="Days off"
                        subtitle="Tell staff when you can’t drive"
                        onPress={() => open('Driver/DaysOff')}
                    />
                )}
                {role === 'donor' && (
                    <ListRow
                        icon="calendar-sync-outline"
                        title="Weekly donations"
                        subtitle="Food you give on a schedule"
                        onPress={() => open('Donor/Weekly')}
                    />
                )}
                <ListRow
                    icon="bell-outline"
                    title="Notifications"
                    subtitle={formatNotificationSummary(role, preferences.mutedNotificationTypes)}
                    onPress={() => open('Notifications/Settings')}
                />
            </RowGroup>
            <SectionHeader title="Units" />
            <ChipGroup
                accessibilityLabel="Units"
                options={UNIT_OPTIONS}
                value={preferences.unitSystem}
                onChange={unitSystem => runWrite(() => account.updatePreference(id, 'unitSystem', unitSystem))}
            />
            <SectionHeader title="More" />
            <RowGroup>
                <ListRow icon="heart-outline" title="Credits" onPress={() => open('Profile/Credits')} />
                <ListRow
                    icon="logout"
                    title="Sign out"
                    hasChevron={false}
                    isDisabled={signOut.isPending}
                    onPress={() => void signOut.confirmSignOut()}
                />
                <ListRow
                    icon="delete-outline"
                    title="Delete account"
                    isDestructive
                    onPress={() => open('Profile/DeleteAccount')}
                />
            </RowGroup>
        </Screen>
    );
}
