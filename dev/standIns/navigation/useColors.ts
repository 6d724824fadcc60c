import {useColorScheme} from 'react-native';
import {darkColors, lightColors} from '../../../src/styles/colors';

/** The bars are outside the screens' theme provider, as they are on the phone. */
export function useColors() {
    return useColorScheme() === 'dark' ? darkColors : lightColors;
}
