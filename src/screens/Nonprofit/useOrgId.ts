import {useCurrentUser} from '../../hooks/useCurrentUser';

export function useOrgId(): string {
    const {orgId, role} = useCurrentUser();
    if (orgId === null) {
        throw new Error(`useOrgId requires a member of an organization: role=${role}`);
    }
    return orgId;
}
