import NetInfo from '@react-native-community/netinfo';
import {setDynamicLoadingEnabled} from '@react-native-vector-icons/common';
import {AppRegistry} from 'react-native';
import type {NavigationAdapter} from '../../src/adapters/NavigationAdapter';
import {createNavigationStandIn} from '../standIns/navigation/createNavigationStandIn';
import {STAND_IN_KEYS} from '../standIns/standInKeys';
import {addScreenControls} from './addScreenControls';
import {bindBrowserBack} from './bindBrowserBack';
import {emulateFontScale} from './emulateFontScale';

/** Prepares the page and renders the navigation stand-in into it. */
export async function mountPreview(): Promise<NavigationAdapter> {
    // The default URL is the page itself, which has to stay loadable when a test starts the app offline.
    NetInfo.configure({reachabilityUrl: '/status'});

    // index.html declares the fonts. Loading them up front keeps them available after the connection drops.
    setDynamicLoadingEnabled(false);
    await Promise.all([...document.fonts].map(font => font.load()));

    const fontScale = localStorage.getItem(STAND_IN_KEYS.fontScale);
    if (fontScale) {
        emulateFontScale(Number(fontScale));
    }

    const {navigation, NavigationView, handleBack} = createNavigationStandIn();
    bindBrowserBack(handleBack);
    AppRegistry.registerComponent('Gleanway', () => NavigationView);
    AppRegistry.runApplication('Gleanway', {rootTag: document.getElementById('root')});
    return addScreenControls(navigation);
}
