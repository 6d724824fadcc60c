import {where} from 'firebase/firestore';
import type {Invite, Member} from '../../entities/Organization';
import {defineDocumentQuery, defineListQuery} from '../LiveQuery';

export function buildMembersQuery(orgId: string) {
    return defineListQuery<Member>(`organizations/${orgId}/members`, 'all');
}

export function buildMemberQuery(orgId: string, memberId: string) {
    return defineDocumentQuery<Member>(`organizations/${orgId}/members`, memberId);
}

export function buildUnusedInvitesQuery(orgId: string) {
    return defineListQuery<Invite>(
        'invites',
        `unused:${orgId}`,
        where('orgId', '==', orgId),
        where('usedBy', '==', null),
    );
}
