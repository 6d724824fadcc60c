import {OptionsModalPresentationStyle, type Options} from 'react-native-navigation';
import closeIcon from '../../../../assets/icons/close.png';
import type {ScreenInstance} from '../../../navigation/NavigationHost';
import {screenDefinitions} from '../../../navigation/screenDefinitions';
import type {TabName} from '../../../navigation/tabs';
import {darkColors, lightColors} from '../../../styles/colors';
import {fontFamilies} from '../../../styles/typography';
import {tabIcons} from './tabIcons';

const TRANSPARENT_ALPHA = '00';

/** The library resolves a light and dark pair natively, so the bars follow a change of scheme without JavaScript. */
function getThemeColor(token: keyof typeof lightColors, alphaHex = '') {
    return {light: `${lightColors[token]}${alphaHex}`, dark: `${darkColors[token]}${alphaHex}`};
}

const background = getThemeColor('background');
const text = getThemeColor('text');
const backButton = {testID: 'back-button', color: text, displayMode: 'minimal', accessibilityLabel: 'Back'} as const;
const closeButton = {id: 'close', testID: 'close-button', icon: closeIcon, color: text, accessibilityLabel: 'Close'};

export const defaultOptions: Options = {
    layout: {backgroundColor: background, componentBackgroundColor: background, orientation: ['portrait']},
    // Unlike a sheet, a full-screen modal reports the screen beneath as hidden, and no swipe can discard its form.
    modalPresentationStyle: OptionsModalPresentationStyle.fullScreen,
    navigationBar: {backgroundColor: getThemeColor('surface')},
    hardwareBackButton: {bottomTabsOnPress: 'first', dismissModalOnPress: false},
    topBar: {
        background: {color: background},
        title: {color: text, fontFamily: fontFamilies.bold, fontSize: 18},
        backButton,
        elevation: 0,
        noBorder: true,
    },
    bottomTabs: {
        backgroundColor: getThemeColor('surface'),
        titleDisplayMode: 'alwaysShow',
        tabsAttachMode: 'afterInitialTab',
    },
};

export function getScreenOptions({name, presentation}: ScreenInstance): Options {
    const {title, hasTopBar, statusBarStyle} = screenDefinitions[name];
    return {
        topBar: {
            visible: hasTopBar,
            title: {text: title},
            ...(presentation === 'modal' && hasTopBar && {leftButtons: [closeButton]}),
        },
        statusBar: {
            style: statusBarStyle,
            drawBehind: !hasTopBar,
            // Without a style, Android picks the text color from this color's RGB channels, even when it is transparent.
            backgroundColor: hasTopBar ? background : getThemeColor('background', TRANSPARENT_ALPHA),
        },
        ...(presentation === 'push' && {bottomTabs: {visible: false}}),
    };
}

export function getTabOptions(tabName: TabName): Options {
    return {
        bottomTab: {
            ...tabIcons[tabName],
            text: tabName,
            fontFamily: fontFamilies.bold,
            fontSize: 12,
            selectedFontSize: 12,
            iconColor: getThemeColor('secondaryText'),
            textColor: getThemeColor('secondaryText'),
            selectedIconColor: getThemeColor('primary'),
            selectedTextColor: getThemeColor('primary'),
            // Badge text is white in both schemes, so the dark scheme's pale error color would be unreadable.
            badgeColor: lightColors.error,
        },
    };
}

export function getBackOptions(isIntercepted: boolean): Options {
    return {
        popGesture: !isIntercepted,
        hardwareBackButton: {popStackOnPress: !isIntercepted},
        topBar: {backButton: {...backButton, popStackOnPress: !isIntercepted}},
    };
}
