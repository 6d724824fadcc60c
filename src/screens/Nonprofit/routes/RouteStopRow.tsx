import {ListRow} from '../../../components/ListRow';
import {StopMarker} from '../../../components/StopMarker';
import {formatStopOutcome} from '../../../domain/formatStop';
import {formatWindow} from '../../../domain/formatTime';
import type {EpochMs} from '../../../entities/fields';
import type {Stop} from '../../../entities/Route';
import {useNavigation} from '../../../navigation/useNavigation';

function describeStop(stop: Stop, now: EpochMs): string {
    const {kind, status, name, donation} = stop;
    if (status !== 'pending') {
        return formatStopOutcome(stop, donation.timeZone);
    }
    return kind === 'pickup' ? `Pickup at ${name}\n${formatWindow(donation, now)}` : 'Dropoff';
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
