import {DateTime} from 'luxon';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../components/Card';
import {IconButton} from '../../components/IconButton';
import {Row} from '../../components/Row';
import {Text} from '../../components/Text';
import {useIsNarrowLayout} from '../../components/useIsNarrowLayout';
import {listCalendarWeeks} from '../../domain/listCalendarWeeks';
import type {IsoDate} from '../../entities/fields';
import {screenStyles} from '../../styles/screenStyles';
import {sizes, spacing} from '../../styles/tokens';
import {getDeviceCountryCode} from '../../utils/deviceLocale';
import {DayButton} from './DayButton';

const MONTH_COUNT = 12;
/** Seven touch targets, and the card's padding and border. */
const MIN_CARD_WIDTH = 7 * sizes.touchTarget + 2 * (spacing.xs + 1);

interface MonthCalendarProps {
    today: IsoDate;
    selectedDates: readonly IsoDate[];
    datesWithStops: readonly IsoDate[];
    onToggle: (date: IsoDate) => void;
}

/** Where seven columns do not fit, it shows the month's remaining days in four, each with its weekday. */
export function MonthCalendar({today, selectedDates, datesWithStops, onToggle}: MonthCalendarProps) {
    const [monthOffset, setMonthOffset] = useState(0);
    const month = DateTime.fromISO(today).startOf('month').plus({months: monthOffset});
    const firstDate = month.toISODate() ?? today;
    const weeks = listCalendarWeeks(firstDate, getDeviceCountryCode());
    const isNarrow = useIsNarrowLayout();
    const isInMonth = (date: IsoDate) => month.hasSame(DateTime.fromISO(date), 'month');

    function renderDay(date: IsoDate) {
        return (
            <DayButton
                date={date}
                today={today}
                hasWeekday={isNarrow}
                isSelected={selectedDates.includes(date)}
                hasStops={datesWithStops.includes(date)}
                onPress={() => onToggle(date)}
            />
        );
    }

    return (
        <Card style={!isNarrow && styles.weekCard} contentStyle={styles.content}>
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
            {isNarrow ? (
                <View style={styles.dayGrid}>
                    {weeks
                        .flat()
                        .filter(date => isInMonth(date) && date >= today)
                        .map(date => (
                            <View key={date} style={styles.gridCell}>
                                {renderDay(date)}
                            </View>
                        ))}
                </View>
            ) : (
                <>
                    <View aria-hidden style={styles.week}>
                        {weeks[0]?.map(date => (
                            <Text
                                key={date}
                                variant="captionStrong"
                                tone="secondary"
                                isCentered
                                style={screenStyles.fill}>
                                {DateTime.fromISO(date).toLocaleString({weekday: 'narrow'})}
                            </Text>
                        ))}
                    </View>
                    {weeks.map(dates => (
                        <View key={dates[0]} style={styles.week}>
                            {dates.map(date => (
                                <View key={date} style={screenStyles.fill}>
                                    {isInMonth(date) && renderDay(date)}
                                </View>
                            ))}
                        </View>
                    ))}
                </>
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    // On a 360 dp phone, the card extends into the screen's gutter.
    weekCard: {alignSelf: 'center', width: '100%', minWidth: MIN_CARD_WIDTH},
    content: {padding: spacing.xs, gap: 2},
    week: {flexDirection: 'row'},
    dayGrid: {flexDirection: 'row', flexWrap: 'wrap'},
    gridCell: {width: '25%', padding: 1},
});
