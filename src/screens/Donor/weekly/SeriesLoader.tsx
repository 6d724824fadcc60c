import type {ReactNode} from 'react';
import {EmptyState} from '../../../components/EmptyState';
import {Screen} from '../../../components/Screen';
import type {DonationSeries} from '../../../entities/DonationSeries';
import {useNavigation} from '../../../navigation/useNavigation';
import {ConnectionBanner} from '../../shared/ConnectionBanner';
import {QueryPlaceholder} from '../../shared/QueryPlaceholder';
import {useDonorSeries} from './useDonorSeries';

interface SeriesLoaderProps {
    seriesId: string;
    children: (series: DonationSeries) => ReactNode;
}

export function SeriesLoader({seriesId, children}: SeriesLoaderProps) {
    const {close} = useNavigation();
    const {items, status} = useDonorSeries();
    const series = items?.find(({id}) => id === seriesId);

    if (series) {
        return children(series);
    }
    return (
        <Screen isScrollable banner={<ConnectionBanner />}>
            {items ? (
                <EmptyState
                    icon="calendar-remove-outline"
                    title="This weekly donation has ended"
                    action={{label: 'Go back', onPress: close}}
                />
            ) : (
                <QueryPlaceholder status={status} />
            )}
        </Screen>
    );
}
