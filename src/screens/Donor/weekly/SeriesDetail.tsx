import {Button} from '../../../components/Button';
import {Notice} from '../../../components/Notice';
import {RowGroup} from '../../../components/RowGroup';
import {Screen} from '../../../components/Screen';
import {SectionHeader} from '../../../components/SectionHeader';
import {listUpcomingOccurrences} from '../../../domain/seriesSchedule';
import type {DonationSeries} from '../../../entities/DonationSeries';
import {useNow} from '../../../hooks/useNow';
import {useNavigation} from '../../../navigation/useNavigation';
import {ConnectionBanner} from '../../shared/ConnectionBanner';
import {OccurrenceRow} from './OccurrenceRow';
import {SeriesCard} from './SeriesCard';
import {useSeriesActions} from './useSeriesActions';

export function SeriesDetail({series}: {series: DonationSeries}) {
    const now = useNow();
    const {open} = useNavigation();
    const {pauseProps, resumeProps, endProps} = useSeriesActions(series, now);
    const occurrences = listUpcomingOccurrences(series, now);
    const editAction = {
        label: 'Edit',
        icon: 'pencil-outline',
        onPress: () => open('Donor/SeriesForm', {seriesId: series.id}),
    } as const;
    const [primaryAction, secondaryAction] = series.isPaused
        ? [{label: 'Resume', icon: 'play', ...resumeProps} as const, editAction]
        : [editAction, {label: 'Pause', icon: 'pause', ...pauseProps} as const];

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
            <Button label="End weekly donation" variant="destructiveText" {...endProps} />
        </Screen>
    );
}
