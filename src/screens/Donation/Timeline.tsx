import {View} from 'react-native';
import {SectionHeader} from '../../components/SectionHeader';
import {Text} from '../../components/Text';
import {buildTimeline} from '../../domain/buildTimeline';
import {useIsOffline} from '../../hooks/useIsOffline';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import {buildStatusEventsQuery} from '../../services/queries/donationQueries';
import {TimelineRow} from './TimelineRow';
import type {DonationDetail} from './useDonationDetail';

export function Timeline({detail: {donation, user, now}}: {detail: DonationDetail}) {
    const {items: events} = useLiveQuery(buildStatusEventsQuery(donation.id, user));
    const isIncomplete = useIsOffline() && events === undefined && donation.eventCount > 1;
    const entries = buildTimeline(donation, events ?? [], user.id, now);

    return (
        <>
            <SectionHeader title="Timeline" />
            {isIncomplete && <Text tone="secondary">Later steps will load when you’re back online.</Text>}
            <View role="list" aria-label="Timeline">
                {entries.map((entry, index) => (
                    <TimelineRow
                        key={entry.id}
                        entry={entry}
                        timeZone={donation.timeZone}
                        now={now}
                        isNewest={index === 0}
                        isOldest={index === entries.length - 1}
                    />
                ))}
            </View>
        </>
    );
}
