import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {useLiveQuery} from '../../../hooks/useLiveQuery';
import {buildDonorSeriesQuery} from '../../../services/queries/seriesQueries';

export function useDonorSeries() {
    return useLiveQuery(buildDonorSeriesQuery(useCurrentUser().id));
}
