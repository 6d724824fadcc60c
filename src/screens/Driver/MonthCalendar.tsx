import {DateTime} from 'luxon';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../components/Card';
import {Circle} from '../../components/Circle';
import {IconButton} from '../../components/IconButton';
import {Row} from '../../components/Row';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {listCalendarWeeks} from '../../domain/listCalendarWeeks';
import type {IsoDate} from '../../entities/fields';
import {screenStyles} from '../../styles/screenStyles';
import {useAppTheme} from '../../styles/theme';
import {DISABLED_OPACITY, radius, sizes, spacing} from '../../styles/tokens';
import {getDeviceCountryCode} from '../../utils/deviceLocale';

const MONTH_COUNT = 12;
/** Seven columns cannot grow with the text. */
const MAX_FONT_SCALE = 1.4;
export const STOP_DOT_SIZE = 6;

interface MonthCalendarProps {
    today: IsoDate;
    selectedDates: readonly IsoDate[];
    datesWithStops: readonly IsoDate[];
    onToggle: (date: IsoDate) => void;
}

export function MonthCalendar({today, selectedDates, datesWithStops, onToggle}: MonthCalendarProps) {
    const [monthOffset, setMonthOffset] = useState(0);
    const month = DateTime.fromISO(today).startOf('month').plus({months: monthOffset});
    const firstDate = month.toISODate() ?? today;
    const weeks = listCalendarWeeks(firstDate, getDeviceCountryCode());

    return (
        <Card contentStyle={styles.content}>
            <Row>
                <IconButton
                    icon="chevron-left"
                    variant="text"
                    accessibilityLabel="Previous month"
                    isDisabled={monthOffset === 0}
                    onPress={() => setMonthOffset(monthOffset - 1)}
                />
                <Text role="heading" variant="section" isCentered style={screenStyles.fill}>
                    {month.toLocaleString({month: 'long', year: 'numeric'})}
                </Text>
                <IconButton
                    icon="chevron-right"
                    variant="text"
                    accessibilityLabel="Next month"
                    isDisabled={monthOffset === MONTH_COUNT - 1}
                    onPress={() => setMonthOffset(monthOffset + 1)}
                />
            </Row>
            <View aria-hidden style={styles.week}>
                {weeks[0]?.map(date => (
                    <Text
                        key={date}
                        variant="captionStrong"
                        tone="secondary"
                        isCentered
                        maxFontSizeMultiplier={MAX_FONT_SCALE}
                        style={screenStyles.fill}>
                        {DateTime.fromISO(date).toLocaleString({weekday: 'narrow'})}
                    </Text>
                ))}
            </View>
            {weeks.map(dates => (
                <View key={dates[0]} style={styles.week}>
                    {dates.map(date => (
                        <View key={date} style={screenStyles.fill}>
                            {month.hasSame(DateTime.fromISO(date), 'month') && (
                                <DayButton
                                    date={date}
                                    today={today}
                                    isSelected={selectedDates.includes(date)}
                                    hasStops={datesWithStops.includes(date)}
                                    onPress={() => onToggle(date)}
                                />
                            )}
                        </View>
                    ))}
                </View>
            ))}
        </Card>
    );
}

interface DayButtonProps {
    date: IsoDate;
    today: IsoDate;
    isSelected: boolean;
    hasStops: boolean;
    onPress: () => void;
}

function DayButton({date, today, isSelected, hasStops, onPress}: DayButtonProps) {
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
            <Text
                variant="cardTitle"
                tone={isSelected ? 'onPrimary' : 'default'}
                maxFontSizeMultiplier={MAX_FONT_SCALE}>
                {day.day}
            </Text>
            {hasStops && (
                <Circle size={STOP_DOT_SIZE} color={isSelected ? colors.onPrimary : colors.error} style={styles.dot} />
            )}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    content: {padding: spacing.xs, gap: 2},
    week: {flexDirection: 'row', gap: 2},
    day: {alignItems: 'center', justifyContent: 'center', minHeight: sizes.touchTarget, borderRadius: radius.field},
    past: {opacity: DISABLED_OPACITY},
    dot: {position: 'absolute', bottom: spacing.xs},
});
