import {deleteField, doc, updateDoc, type DocumentData} from 'firebase/firestore/lite';
import {NOTIFICATION_TYPES} from '../../src/entities/Notification';
import {UNIT_SYSTEMS} from '../../src/entities/User';
import {NOBODY, type CallerName} from './callers';
import {findSampleDocument} from './documentCases';
import type {AccessCase} from './setUpAccessMatrix';

type UpdateRow = [description: string, changes: DocumentData, writers: CallerName[]];

const MUTED_TYPES_FIELD = 'preferences.mutedNotificationTypes';

// The sample document of both collections is the donor's.
const rowsByCollectionId: Record<string, UpdateRow[]> = {
    users: [
        ...UNIT_SYSTEMS.map((units): UpdateRow => [`${units} units`, {'preferences.unitSystem': units}, ['donor']]),
        ['every notification type muted', {[MUTED_TYPES_FIELD]: NOTIFICATION_TYPES}, ['donor']],
        ['the push token cleared', {pushToken: null}, ['donor']],
        ['another push token', {pushToken: 'other-installation'}, NOBODY],
        ['the push token field deleted', {pushToken: deleteField()}, NOBODY],
        ['the role', {role: 'npo_admin'}, NOBODY],
        ['the organization', {orgId: 'other-organization'}, NOBODY],
        ['the id', {id: 'other-user'}, NOBODY],
        ['the name', {displayName: 'Sam'}, NOBODY],
        ['the role together with a preference', {role: 'npo_admin', 'preferences.unitSystem': 'imperial'}, NOBODY],
        ['an unknown field', {isAdmin: true}, NOBODY],
        ['an unknown preference', {'preferences.theme': 'dark'}, NOBODY],
        ['an unknown unit system', {'preferences.unitSystem': 'nautical'}, NOBODY],
        ['a preference deleted', {'preferences.unitSystem': deleteField()}, NOBODY],
        ['preferences that are not a map', {preferences: 'metric'}, NOBODY],
        ['an unknown notification type', {[MUTED_TYPES_FIELD]: ['newsletter']}, NOBODY],
        ['muted types that are a string', {[MUTED_TYPES_FIELD]: 'matched'}, NOBODY],
        ['muted types that are a map', {[MUTED_TYPES_FIELD]: {matched: true}}, NOBODY],
        ['more muted types than exist', {[MUTED_TYPES_FIELD]: [...NOTIFICATION_TYPES, 'matched']}, NOBODY],
    ],
    notifications: [
        ['readAt', {readAt: 1}, ['donor']],
        ['a readAt that is not an integer', {readAt: 'yesterday'}, NOBODY],
        ['the text together with readAt', {readAt: 1, body: 'Changed'}, NOBODY],
        ['the recipient together with readAt', {readAt: 1, userId: 'other-user'}, NOBODY],
    ],
};

export const ownerWriteCases: AccessCase[] = Object.entries(rowsByCollectionId).flatMap(([collectionId, rows]) =>
    rows.map(([description, changes, writers]) => ({
        name: `update ${collectionId}: ${description}`,
        collectionId,
        allowedCallers: writers,
        isWrite: true,
        sendRequest: (client, scenario) =>
            updateDoc(doc(client, findSampleDocument(scenario, collectionId).path), changes),
    })),
);
