import {StyleSheet} from 'react-native';
import {fontFamilies} from '../../styles/typography';

export const codeStyles = StyleSheet.create({
    input: {fontFamily: fontFamilies.bold, fontSize: 24, letterSpacing: 6, textAlign: 'center'},
});
