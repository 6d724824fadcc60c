import {FlatList} from 'react-native';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {useNow} from '../../hooks/useNow';
import {screenStyles} from '../../styles/screenStyles';
import {ConnectionBanner} from '../shared/ConnectionBanner';
import {QueryPlaceholder} from '../shared/QueryPlaceholder';
import {AttentionRow} from './attention/AttentionRow';
import {useAttentionItems} from './attention/useAttentionItems';

export function AttentionScreen() {
    const now = useNow();
    const {items, unloadedStatus} = useAttentionItems(now);

    return (
        <Screen banner={<ConnectionBanner />}>
            <FlatList
                data={items}
                keyExtractor={item => item.id}
                renderItem={({item}) => <AttentionRow item={item} now={now} />}
                contentContainerStyle={screenStyles.content}
                ListEmptyComponent={
                    unloadedStatus ? (
                        <QueryPlaceholder status={unloadedStatus} />
                    ) : (
                        <EmptyState icon="check" title="All clear" message="Nothing needs your attention right now." />
                    )
                }
            />
        </Screen>
    );
}
