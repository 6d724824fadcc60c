import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {IconButton} from '../../components/IconButton';
import {Row} from '../../components/Row';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {useNavigation} from '../../navigation/useNavigation';
import {useAppTheme} from '../../styles/theme';
import {spacing} from '../../styles/tokens';

interface MediaScreenProps {
    title: string;
    footer?: ReactNode;
    children: ReactNode;
}

/** The black, full-screen layout of the camera and the viewer. */
export function MediaScreen({title, footer, children}: MediaScreenProps) {
    const {close} = useNavigation();
    const {colors} = useAppTheme();

    return (
        <Screen background="media" footer={footer}>
            <Row gap="xs" style={styles.header}>
                <IconButton icon="close" variant="onBrand" accessibilityLabel="Close" onPress={close} />
                <Text role="heading" variant="section" color={colors.onMedia} style={styles.title}>
                    {title}
                </Text>
            </Row>
            {children}
        </Screen>
    );
}

const styles = StyleSheet.create({
    header: {padding: spacing.sm},
    title: {flexShrink: 1},
});
