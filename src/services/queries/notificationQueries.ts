import {limit, orderBy, where} from 'firebase/firestore';
import type {Notification} from '../../entities/Notification';
import {defineListQuery} from '../LiveQuery';

/** The badge shows "99+" from this count on, so no more unread notifications are read. */
export const MAX_UNREAD_COUNT = 100;

export function buildNotificationsQuery(userId: string, maxCount: number) {
    return defineListQuery<Notification>(
        'notifications',
        `all:${userId}:${maxCount}`,
        where('userId', '==', userId),
        orderBy('createdAt', 'desc'),
        limit(maxCount),
    );
}

export function buildUnreadConstraints(userId: string) {
    return [
        where('userId', '==', userId),
        where('readAt', '==', null),
        orderBy('createdAt', 'desc'),
        limit(MAX_UNREAD_COUNT),
    ];
}

export function buildUnreadNotificationsQuery(userId: string) {
    return defineListQuery<Notification>('notifications', `unread:${userId}`, ...buildUnreadConstraints(userId));
}
