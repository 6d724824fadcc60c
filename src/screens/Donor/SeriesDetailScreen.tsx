import {SeriesDetail} from './weekly/SeriesDetail';
import {SeriesLoader} from './weekly/SeriesLoader';

export function SeriesDetailScreen({seriesId}: {seriesId: string}) {
    return <SeriesLoader seriesId={seriesId}>{series => <SeriesDetail series={series} />}</SeriesLoader>;
}
