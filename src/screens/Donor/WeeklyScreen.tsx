import {FlatList} from 'react-native';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {EntryAnimation} from '../../components/EntryAnimation';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {useNow} from '../../hooks/useNow';
import {useNavigation} from '../../navigation/useNavigation';
import {screenStyles} from '../../styles/screenStyles';
import {ConnectionBanner} from '../shared/ConnectionBanner';
import {QueryPlaceholder} from '../shared/QueryPlaceholder';
import {SeriesCard} from './weekly/SeriesCard';
import {useDonorSeries} from './weekly/useDonorSeries';

export function WeeklyScreen() {
    const now = useNow();
    const {open} = useNavigation();
    const {items, status} = useDonorSeries();
    const seriesList = [...(items ?? [])].sort((first, second) => first.createdAt - second.createdAt);
    const hasSeries = seriesList.length > 0;
    const createAction = {
        label: 'New weekly donation',
        icon: 'plus',
        onPress: () => open('Donor/SeriesForm', {}),
    } as const;

    const emptyState = (
        <EmptyState
            illustration="bakery"
            title="Set it once, give every week"
            message="Choose your days and a pickup time. We post each one for you a day ahead, and you can skip any date."
            action={createAction}
        />
    );

    return (
        <Screen banner={<ConnectionBanner />} footer={hasSeries && <Button {...createAction} />}>
            <FlatList
                data={seriesList}
                renderItem={({item}) => (
                    <EntryAnimation>
                        <SeriesCard
                            series={item}
                            now={now}
                            onPress={() => open('Donor/SeriesDetail', {seriesId: item.id})}
                        />
                    </EntryAnimation>
                )}
                contentContainerStyle={screenStyles.content}
                ListHeaderComponent={
                    hasSeries ? <Text tone="secondary">We post each pickup for you a day ahead.</Text> : null
                }
                ListEmptyComponent={items ? emptyState : <QueryPlaceholder status={status} />}
            />
        </Screen>
    );
}
