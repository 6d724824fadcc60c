import type {Organization} from '../entities/Organization';
import {buildOrganizationQuery} from '../services/queries/documentQueries';
import {useCurrentUser} from './useCurrentUser';
import {useLiveDocument, type DocumentState} from './useLiveDocument';

/** The organization of a staff member or driver. For a donor, `item` stays undefined. */
export function useOrganization(): DocumentState<Organization> {
    const {orgId} = useCurrentUser();
    return useLiveDocument(orgId === null ? null : buildOrganizationQuery(orgId));
}
