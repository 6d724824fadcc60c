import {ListRow} from '../../../components/ListRow';
import {StopMarker} from '../../../components/StopMarker';
import {formatTime} from '../../../domain/formatTime';
import type {Stop} from '../../../entities/Route';
import {useNavigation} from '../../../navigation/useNavigation';

function describeStop({kind, status, doneAt, name, donation}: Stop): string {
    const {timeZone, windowEnd} = donation;
    if (status === 'pending' || doneAt === null) {
        return kind === 'pickup' ? `Pickup by ${formatTime(windowEnd, timeZone)} · ${name}` : 'Dropoff';
    }
    const doneLabel = kind === 'pickup' ? 'Picked up' : 'Dropped off';
    return `${status === 'failed' ? 'Issue reported' : doneLabel} at ${formatTime(doneAt, timeZone)}`;
}

export function RouteStopRow({stop}: {stop: Stop}) {
    const {open} = useNavigation();

    return (
        <ListRow
            title={stop.donation.title}
            subtitle={describeStop(stop)}
            leading={<StopMarker stopNumber={stop.seq + 1} status={stop.status} />}
            onPress={() => open('Donation/Detail', {donationId: stop.donationId})}
        />
    );
}
