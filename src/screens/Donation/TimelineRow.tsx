import {StyleSheet, View} from 'react-native';
import {Icon, type IconName} from '../../components/Icon';
import {Text} from '../../components/Text';
import type {TimelineEntry} from '../../domain/buildTimeline';
import {formatDayAndTime, formatTime} from '../../domain/formatTime';
import {toIsoDate} from '../../domain/routeDates';
import type {EpochMs} from '../../entities/fields';
import type {StatusEventType} from '../../entities/StatusEvent';
import {useAppTheme} from '../../styles/theme';
import {spacing} from '../../styles/tokens';
import {ThumbnailStrip} from '../Photo/ThumbnailStrip';

const SETBACK_ICONS: Partial<Record<StatusEventType, IconName>> = {
    unassigned: 'arrow-u-left-top',
    handed_back: 'arrow-u-left-top',
    unmatched: 'arrow-u-left-top',
    pickup_failed: 'alert-circle',
    dropoff_failed: 'alert-circle',
    cancellation_requested: 'help-circle',
    cancelled: 'close-circle',
    expired: 'timer-sand-complete',
};

interface TimelineRowProps {
    entry: TimelineEntry;
    timeZone: string;
    now: EpochMs;
    isNewest: boolean;
    isOldest: boolean;
}

export function TimelineRow({entry, timeZone, now, isNewest, isOldest}: TimelineRowProps) {
    const {colors} = useAppTheme();
    const {type, title, detail, at, photoUrl} = entry;
    const setbackIcon = SETBACK_ICONS[type];
    const progressIcon = isNewest && type === 'picked_up' ? 'truck-fast' : 'check-circle';
    const isToday = toIsoDate(at, timeZone) === toIsoDate(now, timeZone);

    return (
        <View role="listitem" style={styles.row}>
            <View style={styles.rail}>
                <Icon name={setbackIcon ?? progressIcon} size={22} tone={setbackIcon ? 'secondary' : 'primary'} />
                {!isOldest && <View style={[styles.line, {backgroundColor: colors.divider}]} />}
            </View>
            <View style={styles.body}>
                <View accessible>
                    <View style={styles.titleLine}>
                        <Text variant="bodyStrong" style={styles.title}>
                            {title}
                        </Text>
                        <Text variant="caption" tone="secondary">
                            {isToday ? formatTime(at, timeZone) : formatDayAndTime(at, timeZone, now)}
                        </Text>
                    </View>
                    {detail !== '' && (
                        <Text variant="caption" tone="secondary">
                            {detail}
                        </Text>
                    )}
                </View>
                {photoUrl && <ThumbnailStrip photos={[{photoId: photoUrl}]} label="proof photo" size={64} />}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row', gap: spacing.md},
    rail: {alignItems: 'center'},
    line: {flex: 1, width: 2},
    body: {flex: 1, gap: spacing.sm, paddingBottom: spacing.md},
    titleLine: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: spacing.sm,
    },
    title: {flexShrink: 1},
});
