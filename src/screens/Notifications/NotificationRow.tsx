import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../components/Card';
import {Circle} from '../../components/Circle';
import {EntryAnimation} from '../../components/EntryAnimation';
import type {IconName} from '../../components/Icon';
import {IconCircle} from '../../components/IconCircle';
import {Row} from '../../components/Row';
import {Text} from '../../components/Text';
import {useIsLargeText} from '../../components/useIsLargeText';
import type {Notification, NotificationType} from '../../entities/Notification';
import type {Tone} from '../../styles/colors';
import {screenStyles} from '../../styles/screenStyles';
import {useAppTheme} from '../../styles/theme';

const ICONS: Record<NotificationType, {icon: IconName; tone: Tone}> = {
    donation_nearby: {icon: 'basket', tone: 'warning'},
    matched: {icon: 'hand-heart', tone: 'info'},
    assigned: {icon: 'steering', tone: 'violet'},
    picked_up: {icon: 'truck-fast', tone: 'orange'},
    delivered: {icon: 'check-bold', tone: 'success'},
    cancelled: {icon: 'close-thick', tone: 'neutral'},
    expiring: {icon: 'timer-sand', tone: 'error'},
    plan_changed: {icon: 'swap-horizontal', tone: 'info'},
    needs_attention: {icon: 'alert', tone: 'error'},
    pickup_reminder: {icon: 'alarm', tone: 'violet'},
};

interface NotificationRowProps {
    notification: Notification;
    timeText: string;
    onPress: (notification: Notification) => void;
}

export const NotificationRow = memo(function NotificationRow({notification, timeText, onPress}: NotificationRowProps) {
    const {colors} = useAppTheme();
    const {type, title, body, readAt} = notification;
    const isLargeText = useIsLargeText();
    const isUnread = readAt === null;

    return (
        <EntryAnimation>
            <Card
                accessibilityLabel={`${isUnread ? 'Unread. ' : ''}${title}. ${body} ${timeText}`}
                onPress={() => onPress(notification)}
                style={!isUnread && {backgroundColor: colors.background}}>
                <Row style={styles.row}>
                    {!isLargeText && <IconCircle {...ICONS[type]} size={40} />}
                    <View style={styles.texts}>
                        <Row gap="sm">
                            <Text variant="bodyStrong" style={screenStyles.fill}>
                                {title}
                            </Text>
                            {isUnread && <Circle size={10} color={colors.primary} />}
                        </Row>
                        <Text tone={isUnread ? 'default' : 'secondary'}>{body}</Text>
                        <Text variant="caption" tone="secondary">
                            {timeText}
                        </Text>
                    </View>
                </Row>
            </Card>
        </EntryAnimation>
    );
});

const styles = StyleSheet.create({
    row: {alignItems: 'flex-start'},
    texts: {flex: 1, gap: 2},
});
