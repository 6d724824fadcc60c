import {useCallback} from 'react';
import {FlatList} from 'react-native';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {Spinner} from '../../components/Spinner';
import {Stack} from '../../components/Stack';
import {DEVICE_TIME_ZONE, formatDayAndTime} from '../../domain/formatTime';
import type {Notification} from '../../entities/Notification';
import type {Role} from '../../entities/User';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import {useNow} from '../../hooks/useNow';
import {usePagedLiveQuery} from '../../hooks/usePagedLiveQuery';
import {useServices} from '../../hooks/useServices';
import {formatBadge} from '../../navigation/formatBadge';
import {useNavigation} from '../../navigation/useNavigation';
import {openNotification} from '../../services/notifications/openNotification';
import {buildNotificationsQuery, buildUnreadNotificationsQuery} from '../../services/queries/notificationQueries';
import {screenStyles} from '../../styles/screenStyles';
import {ConnectionBanner} from '../shared/ConnectionBanner';
import {QueryPlaceholder} from '../shared/QueryPlaceholder';
import {useOnlineWrite} from '../shared/useOnlineWrite';
import {NotificationRow} from './NotificationRow';
import {PermissionNotice} from './PermissionNotice';

const STAFF_EMPTY_MESSAGE = 'You’ll hear about new food nearby and pickups that need you.';
const EMPTY_MESSAGES: Record<Role, string> = {
    donor: 'You’ll hear when your food is claimed, picked up and delivered.',
    npo_admin: STAFF_EMPTY_MESSAGE,
    npo_member: STAFF_EMPTY_MESSAGE,
    driver: 'You’ll hear about new stops and changes to your route.',
};

export function ListScreen() {
    const services = useServices();
    const navigation = useNavigation();
    const user = useCurrentUser();
    const now = useNow();
    const runWrite = useOnlineWrite();
    const {status, items, isLoadingMore, loadMore} = usePagedLiveQuery(maxCount =>
        buildNotificationsQuery(user.id, maxCount),
    );
    const unreadCount = useLiveQuery(buildUnreadNotificationsQuery(user.id)).items?.length ?? 0;

    const openRow = useCallback(
        ({id, donationId, readAt}: Notification) =>
            void openNotification(services, navigation, {donationId, notificationId: readAt === null ? id : undefined}),
        [services, navigation],
    );

    const markAllButton = unreadCount > 0 && (
        <Button
            label="Mark all read"
            variant="text"
            isCompact
            onPress={() => runWrite(() => services.notifications.markAllRead(user.id))}
        />
    );

    return (
        <Screen banner={<ConnectionBanner />}>
            <FlatList
                data={items}
                keyExtractor={notification => notification.id}
                renderItem={({item}) => (
                    <NotificationRow
                        notification={item}
                        timeText={formatDayAndTime(item.createdAt, DEVICE_TIME_ZONE, now)}
                        onPress={openRow}
                    />
                )}
                onEndReached={loadMore}
                contentContainerStyle={screenStyles.content}
                ListHeaderComponent={
                    <Stack>
                        <ScreenHeader
                            eyebrow={unreadCount > 0 ? `${formatBadge(unreadCount)} unread` : items && 'All caught up'}
                            title="Alerts"
                            trailing={markAllButton}
                        />
                        <PermissionNotice />
                    </Stack>
                }
                ListEmptyComponent={
                    items ? (
                        <EmptyState illustration="bakery" title="No alerts yet" message={EMPTY_MESSAGES[user.role]} />
                    ) : (
                        <QueryPlaceholder status={status} />
                    )
                }
                ListFooterComponent={isLoadingMore ? <Spinner label="Loading older alerts" /> : null}
            />
        </Screen>
    );
}
