import type {OptionsBottomTab} from 'react-native-navigation';
import account from '../../../../assets/icons/account.png';
import accountOutline from '../../../../assets/icons/account-outline.png';
import basket from '../../../../assets/icons/basket.png';
import basketOutline from '../../../../assets/icons/basket-outline.png';
import bell from '../../../../assets/icons/bell.png';
import bellOutline from '../../../../assets/icons/bell-outline.png';
import mapMarkerPath from '../../../../assets/icons/map-marker-path.png';
import mapMarkerRadius from '../../../../assets/icons/map-marker-radius.png';
import mapMarkerRadiusOutline from '../../../../assets/icons/map-marker-radius-outline.png';
import sprout from '../../../../assets/icons/sprout.png';
import sproutOutline from '../../../../assets/icons/sprout-outline.png';
import truck from '../../../../assets/icons/truck.png';
import truckOutline from '../../../../assets/icons/truck-outline.png';
import type {TabName} from '../../../navigation/tabs';

export const tabIcons: Record<TabName, Pick<OptionsBottomTab, 'icon' | 'selectedIcon'>> = {
    Donations: {icon: basketOutline, selectedIcon: basket},
    Nearby: {icon: mapMarkerRadiusOutline, selectedIcon: mapMarkerRadius},
    Pickups: {icon: truckOutline, selectedIcon: truck},
    Route: {icon: mapMarkerPath, selectedIcon: mapMarkerPath},
    Impact: {icon: sproutOutline, selectedIcon: sprout},
    Alerts: {icon: bellOutline, selectedIcon: bell},
    Profile: {icon: accountOutline, selectedIcon: account},
};
