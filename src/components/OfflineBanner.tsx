import {StyleSheet} from 'react-native';

import {useAppTheme} from '../styles/theme';
import {spacing} from '../styles/tokens';
import {Icon, type IconName} from './Icon';
import {Row} from './Row';
import {Text} from './Text';

interface OfflineBannerProps {
    text: string;
    icon?: IconName;
}

export function OfflineBanner({text, icon = 'cloud-off-outline'}: OfflineBannerProps) {
    const {colors} = useAppTheme();

    return (
        <Row
            accessible
            role="status"
            aria-live="polite"
            gap="sm"
            style={[styles.banner, {backgroundColor: colors.inverseSurface}]}>
            <Icon name={icon} size={16} color={colors.onInverseSurface} />
            <Text variant="caption" color={colors.onInverseSurface} style={styles.text}>
                {text}
            </Text>
        </Row>
    );
}

const styles = StyleSheet.create({
    banner: {paddingHorizontal: spacing.gutter, paddingVertical: 10},
    text: {flex: 1},
});
