import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {RowGroup} from '../../components/RowGroup';
import type {DetachedStop} from '../../domain/applyQueueEntries';
import {formatCount} from '../../domain/formatQuantity';
import {formatStopOutcome} from '../../domain/formatStop';
import type {Stop} from '../../entities/Route';
import {useIsOffline} from '../../hooks/useIsOffline';
import {useOrganization} from '../../hooks/useOrganization';
import {useStopQueue} from '../../hooks/useStopQueue';
import {QueuedTag} from './QueuedTag';
import {QueueProblemCard} from './QueueProblemCard';

interface RouteNoticesProps {
    detachedStops: DetachedStop[];
    removedPickups: Stop[];
    dismissRemovedPickups: () => void;
}

/** What changed or went wrong, whichever day is shown. */
export function RouteNotices({detachedStops, removedPickups, dismissRemovedPickups}: RouteNoticesProps) {
    const isOffline = useIsOffline();
    const {item: organization} = useOrganization();
    const {problems, pendingCount, lastError, retryNow} = useStopQueue();
    const removedPickupsText = removedPickups.map(stop => `${stop.donation.title} at ${stop.name}`).join(', ');

    return (
        <>
            {removedPickups.length > 0 && (
                <Notice
                    tone="warning"
                    icon="map-marker-remove-outline"
                    title={removedPickups.length === 1 ? 'Pickup taken off your route' : 'Pickups taken off your route'}
                    message={`You no longer need to pick up ${removedPickupsText}.`}
                    action={{label: 'Got it', onPress: dismissRemovedPickups}}
                />
            )}
            {problems.map(problem => (
                <QueueProblemCard key={problem.entryId} problem={problem} defaultOrganization={organization} />
            ))}
            {pendingCount > 0 && lastError !== null && !isOffline && (
                <Notice
                    tone="neutral"
                    icon="cloud-upload-outline"
                    message={`${formatCount(pendingCount, 'update')} saved on this phone. We’ll keep trying to send.`}
                    action={{label: 'Retry now', onPress: retryNow}}
                />
            )}
            {detachedStops.length > 0 && (
                <RowGroup>
                    {detachedStops.map(stop => (
                        <ListRow
                            key={stop.stopId}
                            title={stop.title}
                            subtitle={`${formatStopOutcome({...stop, doneAt: null})} · no longer on your route`}
                            trailing={<QueuedTag />}
                        />
                    ))}
                </RowGroup>
            )}
        </>
    );
}
