import {StyleSheet, View} from 'react-native';

import {useAppTheme} from '../styles/theme';
import {radius, spacing} from '../styles/tokens';
import {Button, type ButtonAction} from './Button';

export function FloatingButton({icon = 'plus', ...action}: ButtonAction) {
    const {colors} = useAppTheme();

    return (
        <View style={[styles.container, {boxShadow: `0 6px 16px ${colors.shadow}`}]}>
            <Button {...action} icon={icon} variant="accent" style={styles.button} />
        </View>
    );
}

const styles = StyleSheet.create({
    container: {position: 'absolute', right: spacing.gutter, bottom: spacing.lg, borderRadius: radius.button},
    button: {minHeight: 56},
});
