import {useMemo} from 'react';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import {buildMembersQuery} from '../../services/queries/teamQueries';
import {useOrgId} from './useOrgId';

/** The organization's drivers, by name. */
export function useDrivers() {
    const {status, items: members} = useLiveQuery(buildMembersQuery(useOrgId()));
    const drivers = useMemo(
        () =>
            members
                ?.filter(member => member.role === 'driver')
                .sort((first, second) => first.displayName.localeCompare(second.displayName)),
        [members],
    );
    return {status, drivers};
}
