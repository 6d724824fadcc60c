import {DonationCard, type DonationCardLine} from '../../../components/DonationCard';
import {formatQuantity} from '../../../domain/formatQuantity';
import {formatWeekdays} from '../../../domain/formatSchedule';
import {formatWindow} from '../../../domain/formatTime';
import {listOccurrences} from '../../../domain/seriesSchedule';
import type {DonationSeries} from '../../../entities/DonationSeries';
import type {EpochMs} from '../../../entities/fields';
import {useCurrentUser} from '../../../hooks/useCurrentUser';

interface SeriesCardProps {
    series: DonationSeries;
    now: EpochMs;
    onPress?: () => void;
}

function describeNextPickup(series: DonationSeries, now: EpochMs): DonationCardLine {
    const [occurrence] = listOccurrences(series, now, 1, ({date}) => !series.skippedDates.includes(date));
    return occurrence && !series.isPaused
        ? {icon: 'clock-outline', text: `Next: ${formatWindow({...occurrence, ...series.address}, now)}`}
        : {icon: 'pause-circle-outline', text: 'Paused', isUrgent: true};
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
                describeNextPickup(series, now),
            ]}
            onPress={onPress}
        />
    );
}
