import {useMemo} from 'react';
import {addMonths, toIsoMonth} from '../../domain/records/recordDates';
import {IMPACT_MONTH_COUNT, summarizeImpact, type ImpactPeriod} from '../../domain/records/summarizeImpact';
import {isStaffRole} from '../../entities/User';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import {useToday} from '../../hooks/useToday';
import {buildImpactTotalsQuery} from '../../services/queries/recordQueries';

/** Staff see their organization's totals; a donor or a driver sees their own. It reads one document for each month. */
export function useImpactSummary(period: ImpactPeriod) {
    const {id, role, orgId} = useCurrentUser();
    const currentMonth = toIsoMonth(useToday());
    const ownerId = isStaffRole(role) && orgId !== null ? orgId : id;
    const {status, items} = useLiveQuery(
        buildImpactTotalsQuery(ownerId, addMonths(currentMonth, 1 - IMPACT_MONTH_COUNT)),
    );
    const summary = useMemo(() => items && summarizeImpact(items, currentMonth, period), [items, currentMonth, period]);
    return {status, summary};
}
