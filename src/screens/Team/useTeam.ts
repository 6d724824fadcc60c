import {useMemo} from 'react';
import type {Invite, Member} from '../../entities/Organization';
import {isStaffRole} from '../../entities/User';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import {useNow} from '../../hooks/useNow';
import {buildMembersQuery, buildUnusedInvitesQuery} from '../../services/queries/teamQueries';

export interface TeamSection {
    title: string;
    data: (Member | Invite)[];
    emptyMessage?: string;
}

const nameCollator = new Intl.Collator();

function compareMembers(first: Member, second: Member): number {
    const adminOrder = Number(second.role === 'npo_admin') - Number(first.role === 'npo_admin');
    return adminOrder || nameCollator.compare(first.displayName, second.displayName);
}

/** `sections` is undefined until the members are known. */
export function useTeam() {
    const {orgId, role} = useCurrentUser();
    const isAdmin = role === 'npo_admin';
    const now = useNow();
    const {status, items: members} = useLiveQuery(orgId ? buildMembersQuery(orgId) : null);
    const {items: invites = []} = useLiveQuery(orgId && isAdmin ? buildUnusedInvitesQuery(orgId) : null);
    const sortedMembers = useMemo(() => members && [...members].sort(compareMembers), [members]);
    const openInvites = invites
        .filter(invite => invite.expiresAt > now)
        .sort((first, second) => second.expiresAt - first.expiresAt);

    const sections: TeamSection[] | undefined = sortedMembers && [
        ...(openInvites.length > 0 ? [{title: 'Open invites', data: openInvites}] : []),
        {title: 'Staff', data: sortedMembers.filter(member => isStaffRole(member.role))},
        {
            title: 'Drivers',
            data: sortedMembers.filter(member => member.role === 'driver'),
            emptyMessage: `No drivers yet. ${isAdmin ? 'Invite one' : 'Ask your admin to invite one'} to start assigning pickups.`,
        },
    ];

    return {status, sections, isAdmin, now};
}
