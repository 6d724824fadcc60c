import {Button} from '../../../components/Button';
import {Notice} from '../../../components/Notice';
import {RowGroup} from '../../../components/RowGroup';
import {Screen} from '../../../components/Screen';
import {SectionHeader} from '../../../components/SectionHeader';
import {isPostable, listOccurrences} from '../../../domain/seriesSchedule';
import type {DonationSeries} from '../../../entities/DonationSeries';
import {useNow} from '../../../hooks/useNow';
import {useNavigation} from '../../../navigation/useNavigation';
import {ConnectionBanner} from '../../shared/ConnectionBanner';
import {OccurrenceRow} from './OccurrenceRow';
import {SeriesCard} from './SeriesCard';
import {useSeriesActions} from './useSeriesActions';

const MIN_LISTED_DATE_COUNT = 4;
const LISTED_WEEK_COUNT = 2;

export function SeriesDetail({series}: {series: DonationSeries}) {
    const now = useNow();
    const {open} = useNavigation();
    const {pauseSeries, resumeSeries, endSeries, isPausePending, isEndPending} = useSeriesActions(series);
    const dateCount = Math.max(MIN_LISTED_DATE_COUNT, LISTED_WEEK_COUNT * series.weekdays.length);
    const occurrences = listOccurrences(series, now, dateCount).filter(
        occurrence =>
            series.postedDates.some(({date}) => date === occurrence.date) ||
            (!series.isPaused && isPostable(occurrence, now)),
    );
    const editAction = {
        label: 'Edit',
        icon: 'pencil-outline',
        onPress: () => open('Donor/SeriesForm', {seriesId: series.id}),
    } as const;
    const pauseAction = series.isPaused
        ? ({label: 'Resume', icon: 'play', onPress: () => void resumeSeries(), isLoading: isPausePending} as const)
        : ({label: 'Pause', icon: 'pause', onPress: () => void pauseSeries(), isLoading: isPausePending} as const);
    const [primaryAction, secondaryAction] = series.isPaused ? [pauseAction, editAction] : [editAction, pauseAction];

    return (
        <Screen isScrollable banner={<ConnectionBanner />} footer={<Button {...primaryAction} />}>
            <SeriesCard series={series} now={now} />
            {series.isPaused && (
                <Notice tone="warning" icon="pause" message="Nothing new is posted until you resume." />
            )}
            {occurrences.length > 0 && (
                <>
                    <SectionHeader title="Coming up" trailing="Posted a day ahead" />
                    <RowGroup>
                        {occurrences.map(occurrence => (
                            <OccurrenceRow key={occurrence.date} series={series} occurrence={occurrence} now={now} />
                        ))}
                    </RowGroup>
                </>
            )}
            <Button {...secondaryAction} variant="tonal" />
            <Button
                label="End weekly donation"
                variant="destructiveText"
                isLoading={isEndPending}
                onPress={() => void endSeries()}
            />
        </Screen>
    );
}
