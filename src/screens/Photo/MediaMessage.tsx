import {ScrollView, StyleSheet} from 'react-native';
import type {IconName} from '../../components/Icon';
import {IconCircle} from '../../components/IconCircle';
import {Text} from '../../components/Text';
import {useAppTheme} from '../../styles/theme';
import {spacing} from '../../styles/tokens';

interface MediaMessageProps {
    icon: IconName;
    title: string;
    message: string;
}

export function MediaMessage({icon, title, message}: MediaMessageProps) {
    const {colors} = useAppTheme();

    return (
        <ScrollView contentContainerStyle={styles.content}>
            <IconCircle icon={icon} tone="neutral" size={88} />
            <Text role="heading" variant="headline" color={colors.onMedia} isCentered>
                {title}
            </Text>
            <Text color={colors.onMedia} isCentered>
                {message}
            </Text>
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    content: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md, padding: spacing.xxl},
});
