import {DonationCard, type DonationCardLine} from '../../../components/DonationCard';
import {formatQuantity} from '../../../domain/formatQuantity';
import {formatWallClockMinute, formatWeekdays} from '../../../domain/formatSchedule';
import {formatTime} from '../../../domain/formatTime';
import {toIsoDate} from '../../../domain/routeDates';
import {buildOccurrence} from '../../../domain/seriesSchedule';
import type {DonationSeries} from '../../../entities/DonationSeries';
import type {EpochMs} from '../../../entities/fields';
import {useCurrentUser} from '../../../hooks/useCurrentUser';

interface SeriesCardProps {
    series: DonationSeries;
    now: EpochMs;
    onPress?: () => void;
}

const PAUSED_LINE: DonationCardLine = {icon: 'pause-circle-outline', text: 'Paused', isUrgent: true};

/** The end is formatted as an instant, which adds the pickup's zone when the device's differs. */
function formatUsualWindow(series: DonationSeries, now: EpochMs): string {
    const {timeZone} = series.address;
    const {windowEnd} = buildOccurrence(series, toIsoDate(now, timeZone));
    return `${formatWallClockMinute(series.startMinute)}–${formatTime(windowEnd, timeZone)}`;
}

export function SeriesCard({series, now, onPress}: SeriesCardProps) {
    const {unitSystem} = useCurrentUser().preferences;
    const amount = formatQuantity(series.quantity, series.unit, unitSystem);

    return (
        <DonationCard
            title={series.title}
            category={series.category}
            lines={[
                {icon: 'calendar-sync-outline', text: `${formatWeekdays(series.weekdays)} · ${amount}`},
                {icon: 'clock-outline', text: formatUsualWindow(series, now)},
                ...(series.isPaused ? [PAUSED_LINE] : []),
            ]}
            onPress={onPress}
        />
    );
}
