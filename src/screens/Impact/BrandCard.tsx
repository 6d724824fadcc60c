import {StyleSheet, View} from 'react-native';
import {Card} from '../../components/Card';
import {CategoryArt} from '../../components/CategoryArt';
import {Text} from '../../components/Text';
import {useIsLargeText} from '../../components/useIsLargeText';
import {useIsNarrowLayout} from '../../components/useIsNarrowLayout';
import {spacing} from '../../styles/tokens';

interface BrandCardProps {
    headline: string;
    caption: string;
    onPress?: () => void;
}

export function BrandCard({headline, caption, onPress}: BrandCardProps) {
    const isNarrow = useIsNarrowLayout();
    const isLargeText = useIsLargeText();

    return (
        <Card
            variant="brand"
            onPress={onPress}
            accessibilityLabel={`${headline} ${caption}`}
            contentStyle={styles.content}>
            <View style={styles.text}>
                <Text variant={isLargeText ? 'headline' : 'title'} tone="onBrand">
                    {headline}
                </Text>
                <Text variant="caption" tone="onBrandSecondary">
                    {caption}
                </Text>
            </View>
            {!isLargeText && <CategoryArt category="other" size={isNarrow ? 52 : 64} />}
        </Card>
    );
}

const styles = StyleSheet.create({
    content: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.lg},
    text: {flex: 1},
});
