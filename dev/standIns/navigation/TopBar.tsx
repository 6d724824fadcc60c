import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons';
import {Pressable, StyleSheet, Text, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {ScreenInstance} from '../../../src/navigation/NavigationHost';
import {fontFamilies} from '../../../src/styles/typography';
import {closeIconName} from './iconNames';
import {useColors} from './useColors';

interface Props {
    title: string;
    presentation: ScreenInstance['presentation'];
    onBack: () => void;
}

export function TopBar({title, presentation, onBack}: Props) {
    const colors = useColors();
    const insets = useSafeAreaInsets();
    const isModal = presentation === 'modal';

    return (
        <View testID="native-bar" style={[styles.bar, {marginTop: insets.top}]}>
            {presentation !== 'root' && (
                <Pressable role="button" aria-label={isModal ? 'Close' : 'Back'} onPress={onBack} style={styles.button}>
                    <MaterialDesignIcons
                        aria-hidden
                        name={isModal ? closeIconName : 'arrow-left'}
                        size={24}
                        color={colors.text}
                    />
                </Pressable>
            )}
            <Text role="heading" numberOfLines={1} style={[styles.title, {color: colors.text}]}>
                {title}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    bar: {height: 56, flexDirection: 'row', alignItems: 'center', paddingLeft: 4, paddingRight: 20},
    button: {width: 48, height: 48, alignItems: 'center', justifyContent: 'center'},
    title: {flex: 1, marginLeft: 4, fontFamily: fontFamilies.bold, fontSize: 18},
});
