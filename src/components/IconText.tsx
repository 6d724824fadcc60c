import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {spacing} from '../styles/tokens';
import {textStyles, type TextVariant} from '../styles/typography';
import {Icon, type IconName} from './Icon';
import {Text, type TextTone} from './Text';

interface IconTextProps {
    icon?: IconName;
    text: string;
    variant?: TextVariant;
    tone?: TextTone;
}

export function IconText({icon, text, variant = 'caption', tone = 'secondary'}: IconTextProps) {
    const {fontScale} = useWindowDimensions();
    const {fontSize, lineHeight} = textStyles[variant];

    return (
        <View style={styles.row}>
            {icon && (
                <View style={[styles.firstLine, {height: lineHeight * fontScale}]}>
                    <Icon name={icon} size={(fontSize + 2) * fontScale} tone={tone} />
                </View>
            )}
            <Text variant={variant} tone={tone} style={styles.text}>
                {text}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row', gap: spacing.xs},
    firstLine: {justifyContent: 'center'},
    text: {flexShrink: 1},
});
