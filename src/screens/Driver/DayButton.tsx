import {DateTime} from 'luxon';
import {StyleSheet} from 'react-native';
import {Circle} from '../../components/Circle';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import type {IsoDate} from '../../entities/fields';
import {useAppTheme} from '../../styles/theme';
import {DISABLED_OPACITY, radius, sizes, spacing} from '../../styles/tokens';

export const STOP_DOT_SIZE = 6;

interface DayButtonProps {
    date: IsoDate;
    today: IsoDate;
    hasWeekday: boolean;
    isSelected: boolean;
    hasStops: boolean;
    onPress: () => void;
}

export function DayButton({date, today, hasWeekday, isSelected, hasStops, onPress}: DayButtonProps) {
    const {colors} = useAppTheme();
    const day = DateTime.fromISO(date);
    const label = day.toLocaleString({weekday: 'long', month: 'long', day: 'numeric'});
    const isPast = date < today;

    return (
        <Touchable
            role="checkbox"
            aria-label={hasStops ? `${label}, has stops` : label}
            aria-checked={isSelected}
            isDisabled={isPast}
            onPress={onPress}
            style={[
                styles.day,
                date === today && {backgroundColor: colors.primaryContainer},
                isSelected && {backgroundColor: colors.primary},
                isPast && styles.past,
            ]}>
            {hasWeekday && (
                <Text variant="caption" tone={isSelected ? 'onPrimary' : 'secondary'}>
                    {day.toLocaleString({weekday: 'short'})}
                </Text>
            )}
            <Text variant="cardTitle" tone={isSelected ? 'onPrimary' : 'default'}>
                {day.day}
            </Text>
            {hasStops && (
                <Circle size={STOP_DOT_SIZE} color={isSelected ? colors.onPrimary : colors.error} style={styles.dot} />
            )}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    day: {
        alignItems: 'center',
        justifyContent: 'center',
        minHeight: sizes.touchTarget,
        paddingVertical: 10,
        borderRadius: radius.field,
    },
    past: {opacity: DISABLED_OPACITY},
    dot: {position: 'absolute', bottom: spacing.xs},
});
