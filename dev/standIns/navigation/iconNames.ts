import type {TabName} from '../../../src/navigation/tabs';

/** Glyphs of the Material Design icon font. The PNG files in assets/icons are rendered from these. */
export const tabIconNames = {
    Donations: {icon: 'basket-outline', selectedIcon: 'basket'},
    Nearby: {icon: 'map-marker-radius-outline', selectedIcon: 'map-marker-radius'},
    Pickups: {icon: 'truck-outline', selectedIcon: 'truck'},
    Route: {icon: 'map-marker-path', selectedIcon: 'map-marker-path'},
    Impact: {icon: 'sprout-outline', selectedIcon: 'sprout'},
    Alerts: {icon: 'bell-outline', selectedIcon: 'bell'},
    Profile: {icon: 'account-outline', selectedIcon: 'account'},
} as const satisfies Record<TabName, object>;

export const closeIconName = 'close';
