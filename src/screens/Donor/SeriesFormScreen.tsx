import {useEffect} from 'react';
import {useNavigation} from '../../navigation/useNavigation';
import {SeriesForm} from './weekly/SeriesForm';
import {SeriesLoader} from './weekly/SeriesLoader';

export function SeriesFormScreen({seriesId}: {seriesId?: string}) {
    const {setTitle} = useNavigation();

    useEffect(() => {
        if (seriesId) {
            setTitle('Edit weekly donation');
        }
    }, [seriesId, setTitle]);

    return seriesId ? (
        <SeriesLoader seriesId={seriesId}>{series => <SeriesForm series={series} />}</SeriesLoader>
    ) : (
        <SeriesForm />
    );
}
