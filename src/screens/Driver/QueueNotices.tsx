import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {RowGroup} from '../../components/RowGroup';
import type {DetachedStop} from '../../domain/applyQueueEntries';
import {formatCount} from '../../domain/formatQuantity';
import {formatStopOutcome} from '../../domain/formatStop';
import {useIsOffline} from '../../hooks/useIsOffline';
import {useOrganization} from '../../hooks/useOrganization';
import {useStopQueue} from '../../hooks/useStopQueue';
import {QueuedTag} from './QueuedTag';
import {QueueProblemCard} from './QueueProblemCard';

/** The stop queue's problems and delays, whichever day is shown. */
export function QueueNotices({detachedStops}: {detachedStops: DetachedStop[]}) {
    const isOffline = useIsOffline();
    const {item: organization} = useOrganization();
    const {problems, pendingCount, lastError, retryNow} = useStopQueue();

    return (
        <>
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
