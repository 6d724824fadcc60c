import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../../components/Card';
import {EntryAnimation} from '../../../components/EntryAnimation';
import {IconCircle} from '../../../components/IconCircle';
import {Row} from '../../../components/Row';
import {Text} from '../../../components/Text';
import {useIsLargeText} from '../../../components/useIsLargeText';
import {useNavigation} from '../../../navigation/useNavigation';
import {spacing} from '../../../styles/tokens';
import type {AttentionText} from './describeAttention';

interface AttentionCardProps extends AttentionText {
    donationId: string;
    title: string;
    /** The controls below the text. */
    children: ReactNode;
}

export function AttentionCard({donationId, title, icon, heading, detail, children}: AttentionCardProps) {
    const {open} = useNavigation();
    const isLargeText = useIsLargeText();

    return (
        <EntryAnimation>
            <Card
                accessibilityLabel={[heading, title, detail].join(', ')}
                onPress={() => open('Donation/Detail', {donationId})}
                contentStyle={styles.content}
                footer={children}>
                <Row style={styles.row}>
                    {!isLargeText && <IconCircle icon={icon} tone="error" size={40} />}
                    <View style={styles.texts}>
                        <Text variant="captionStrong" tone="error">
                            {heading}
                        </Text>
                        <Text variant="cardTitle" numberOfLines={2}>
                            {title}
                        </Text>
                        {detail !== '' && (
                            <Text variant="caption" tone="secondary">
                                {detail}
                            </Text>
                        )}
                    </View>
                </Row>
            </Card>
        </EntryAnimation>
    );
}

const styles = StyleSheet.create({
    content: {paddingBottom: spacing.sm},
    row: {alignItems: 'flex-start'},
    texts: {flex: 1},
});
