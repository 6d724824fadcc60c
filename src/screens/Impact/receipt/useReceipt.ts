import {useCallback, useMemo} from 'react';
import {buildReceipt} from '../../../domain/records/buildReceipt';
import {toReceiptIssuer, type Delivery} from '../../../entities/Delivery';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {useOrganization} from '../../../hooks/useOrganization';
import {useServices} from '../../../hooks/useServices';
import {useToday} from '../../../hooks/useToday';
import {createRandomId} from '../../../utils/createRandomId';
import {useServerRead} from './useServerRead';

/** Combines `deliveries` with their organization's current details: live for staff, and from the server for a donor. */
export function useReceipt(deliveries: Delivery[] | undefined, orgId: string | undefined, year: number | null) {
    const {callOperation} = useServices();
    const {role, preferences} = useCurrentUser();
    const {unitSystem} = preferences;
    const issuedDate = useToday();
    const {item: organization} = useOrganization();
    const fetchIssuer = useCallback(
        () => callOperation('getReceiptIssuer', {orgId: orgId ?? ''}, {requestId: createRandomId()}),
        [callOperation, orgId],
    );
    const {value: fetchedIssuer, hasFailed, retry} = useServerRead(role === 'donor' && orgId ? fetchIssuer : null);

    const receipt = useMemo(() => {
        const issuer = organization ? toReceiptIssuer(organization) : fetchedIssuer;
        return deliveries && issuer && buildReceipt(deliveries, issuer, {year, issuedDate, unitSystem});
    }, [deliveries, organization, fetchedIssuer, year, issuedDate, unitSystem]);

    return {receipt, hasFailed, retry};
}
