import {ListRow} from '../../../components/ListRow';
import {StopMarker} from '../../../components/StopMarker';
import {formatTime, formatWindow} from '../../../domain/formatTime';
import type {EpochMs} from '../../../entities/fields';
import type {Stop} from '../../../entities/Route';
import {useNavigation} from '../../../navigation/useNavigation';

function describeStop({kind, status, doneAt, name, donation}: Stop, now: EpochMs): string {
    if (status === 'pending' || doneAt === null) {
        return kind === 'pickup' ? `Pickup at ${name}\n${formatWindow(donation, now)}` : 'Dropoff';
    }
    const doneLabel = kind === 'pickup' ? 'Picked up' : 'Dropped off';
    return `${status === 'failed' ? 'Issue reported' : doneLabel} at ${formatTime(doneAt, donation.timeZone)}`;
}

export function RouteStopRow({stop, now}: {stop: Stop; now: EpochMs}) {
    const {open} = useNavigation();

    return (
        <ListRow
            title={stop.donation.title}
            subtitle={describeStop(stop, now)}
            leading={<StopMarker stopNumber={stop.seq + 1} status={stop.status} />}
            onPress={() => open('Donation/Detail', {donationId: stop.donationId})}
        />
    );
}
