import {Circle} from '../../components/Circle';
import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import {Row} from '../../components/Row';
import {RowGroup} from '../../components/RowGroup';
import {Screen} from '../../components/Screen';
import {SectionHeader} from '../../components/SectionHeader';
import {Text} from '../../components/Text';
import {useConfirm} from '../../components/useConfirm';
import {formatCount} from '../../domain/formatQuantity';
import {formatDate} from '../../domain/formatTime';
import {countPendingStops} from '../../domain/routeStops';
import type {IsoDate} from '../../entities/fields';
import {useDriverRoutes} from '../../hooks/useDriverRoutes';
import {useAppTheme} from '../../styles/theme';
import {ConnectionBanner} from '../shared/ConnectionBanner';
import {QueryPlaceholder} from '../shared/QueryPlaceholder';
import {STOP_DOT_SIZE} from './DayButton';
import {MonthCalendar} from './MonthCalendar';
import {useDaysOff} from './useDaysOff';

export function DaysOffScreen() {
    const {colors} = useAppTheme();
    const confirm = useConfirm();
    const {routes = [], today} = useDriverRoutes();
    const {status, daysOff, setDayOff} = useDaysOff();
    const upcomingDaysOff = daysOff?.filter(date => date >= today);
    const countStops = (date: IsoDate) => countPendingStops(routes, date);
    const datesWithStops = routes.map(route => route.date).filter(date => date >= today && countStops(date) > 0);

    async function toggleDayOff(date: IsoDate) {
        const isDayOff = !upcomingDaysOff?.includes(date);
        const isConfirmed =
            !isDayOff ||
            countStops(date) === 0 ||
            (await confirm({
                title: `You have ${formatCount(countStops(date), 'stop')} that day`,
                message: 'They stay on your route until you hand them back or your team finds another driver.',
                confirmLabel: 'Mark day off',
            }));
        if (isConfirmed) {
            await setDayOff(date, isDayOff);
        }
    }

    if (!upcomingDaysOff) {
        return (
            <Screen isScrollable banner={<ConnectionBanner />}>
                <QueryPlaceholder status={status} />
            </Screen>
        );
    }
    return (
        <Screen isScrollable banner={<ConnectionBanner />}>
            <Text tone="secondary">Tap the days you can’t drive. Your team sees them when they choose a driver.</Text>
            <MonthCalendar
                today={today}
                selectedDates={upcomingDaysOff}
                datesWithStops={datesWithStops}
                onToggle={date => void toggleDayOff(date)}
            />
            {datesWithStops.length > 0 && (
                <Row gap="sm">
                    <Circle size={STOP_DOT_SIZE} color={colors.error} />
                    <Text variant="caption" tone="secondary">
                        You have stops that day
                    </Text>
                </Row>
            )}
            <SectionHeader title="Coming up" />
            {upcomingDaysOff.length === 0 ? (
                <Text tone="secondary">No days off yet.</Text>
            ) : (
                <RowGroup>
                    {upcomingDaysOff.map(date => (
                        <ListRow
                            key={date}
                            title={formatDate(date, today)}
                            subtitle={
                                countStops(date) > 0
                                    ? `${formatCount(countStops(date), 'stop')} still on your route`
                                    : undefined
                            }
                            trailing={
                                <IconButton
                                    icon="close"
                                    variant="secondaryText"
                                    accessibilityLabel={`Remove day off, ${formatDate(date, today)}`}
                                    onPress={() => void setDayOff(date, false)}
                                />
                            }
                        />
                    ))}
                </RowGroup>
            )}
        </Screen>
    );
}
