import type {Role} from '../entities/User';
import type {ScreenName} from './screenDefinitions';

/** A tab's name is also its label. */
export const screenNameByTab = {
    Donations: 'Donor/Home',
    Nearby: 'Nonprofit/Feed',
    Pickups: 'Nonprofit/Pickups',
    Route: 'Driver/Route',
    Impact: 'Impact/Summary',
    Alerts: 'Notifications/List',
    Profile: 'Profile/Overview',
} as const satisfies Record<string, ScreenName>;

export type TabName = keyof typeof screenNameByTab;

const staffTabs: TabName[] = ['Nearby', 'Pickups', 'Impact', 'Alerts', 'Profile'];

export const tabsByRole: Record<Role, TabName[]> = {
    donor: ['Donations', 'Impact', 'Alerts', 'Profile'],
    npo_admin: staffTabs,
    npo_member: staffTabs,
    driver: ['Route', 'Impact', 'Alerts', 'Profile'],
};
