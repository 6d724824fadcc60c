import {FormScreen} from '../../components/FormScreen';
import {Notice} from '../../components/Notice';
import {DROPOFF_ISSUE_REASONS, type IssueReason, PICKUP_ISSUE_REASONS} from '../../entities/Issue';
import type {StopKind} from '../../entities/Route';
import {useStopQueue} from '../../hooks/useStopQueue';
import {ConnectionBanner} from '../shared/ConnectionBanner';
import {ReasonFields} from './ReasonFields';
import {StopLoader} from './StopLoader';
import {StopSummary} from './StopSummary';
import {useQueuedForm} from './useQueuedForm';
import {useReasonForm} from './useReasonForm';
import type {RouteStop} from './useRouteStop';

const REASONS: Record<StopKind, readonly IssueReason[]> = {
    pickup: PICKUP_ISSUE_REASONS,
    dropoff: DROPOFF_ISSUE_REASONS,
};

const CONSEQUENCES: Record<StopKind, string> = {
    pickup: 'You’ll skip this pickup and its dropoff. Your team and the donor will be told.',
    dropoff: 'Keep the food with you. Your team will be told, and will say what to do with it.',
};

export function ReportIssueScreen({routeId, stopId}: {routeId: string; stopId: string}) {
    return (
        <StopLoader
            isMatch={(stop, route) => route.id === routeId && stop.id === stopId}
            renderForm={routeStop => <IssueForm {...routeStop} />}
        />
    );
}

function IssueForm({route, stop}: RouteStop) {
    const {failStop} = useStopQueue();
    const form = useReasonForm(REASONS[stop.kind]);
    const submission = useQueuedForm(form, issue => failStop(route, stop, issue), 'Issue reported');

    return (
        <FormScreen {...submission} banner={<ConnectionBanner />} submitLabel="Report issue">
            <StopSummary stop={stop} />
            <Notice tone="neutral" message={CONSEQUENCES[stop.kind]} />
            <ReasonFields control={form.control} label="What happened?" reasons={REASONS[stop.kind]} />
        </FormScreen>
    );
}
