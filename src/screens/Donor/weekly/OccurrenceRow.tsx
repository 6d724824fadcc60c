import {Button} from '../../../components/Button';
import {ListRow} from '../../../components/ListRow';
import {useConfirm} from '../../../components/useConfirm';
import {getEffectiveStatus} from '../../../domain/donationDeadline';
import {formatDay} from '../../../domain/formatTime';
import {STATUS_LABELS} from '../../../domain/labels';
import type {Occurrence} from '../../../domain/seriesSchedule';
import type {Donation} from '../../../entities/Donation';
import type {DonationSeries} from '../../../entities/DonationSeries';
import type {EpochMs} from '../../../entities/fields';
import {useDonation} from '../../../hooks/useDonation';
import {useNavigation} from '../../../navigation/useNavigation';
import {useOperationWithToast} from '../../shared/useOperationWithToast';

interface OccurrenceRowProps {
    series: DonationSeries;
    occurrence: Occurrence;
    now: EpochMs;
}

function describePostedDonation(donation: Donation | null | undefined, now: EpochMs): string {
    if (!donation) {
        return 'Posted';
    }
    const status = getEffectiveStatus(donation, now);
    const detail = status === 'open' ? 'Waiting for a nonprofit' : donation.organization?.name;
    return [STATUS_LABELS[status], detail].filter(Boolean).join(' · ');
}

export function OccurrenceRow({series, occurrence: {date, windowStart}, now}: OccurrenceRowProps) {
    const confirm = useConfirm();
    const {open} = useNavigation();
    const {run, isPending} = useOperationWithToast('setSeriesDateSkipped');
    const donationId = series.postedDates.find(postedDate => postedDate.date === date)?.donationId ?? null;
    const {item: donation} = useDonation(donationId);
    const day = formatDay(windowStart, series.address.timeZone, now);
    const isSkipped = series.skippedDates.includes(date);
    const isOpen = donation ? getEffectiveStatus(donation, now) === 'open' : false;
    const actionLabel = isSkipped ? 'Restore' : 'Skip';

    async function toggleSkipped() {
        const isConfirmed =
            !isOpen ||
            (await confirm({
                title: 'Skip this pickup?',
                message: `${day} is already posted. Nobody has claimed it yet, so skipping cancels it.`,
                confirmLabel: 'Skip it',
                cancelLabel: 'Keep it',
                isDestructive: true,
            }));
        if (isConfirmed) {
            await run({seriesId: series.id, date, isSkipped: !isSkipped});
        }
    }

    const skipButton = (
        <Button
            label={actionLabel}
            accessibilityLabel={`${actionLabel} ${day}`}
            variant={isSkipped ? 'tonal' : 'text'}
            isCompact
            isLoading={isPending}
            onPress={() => void toggleSkipped()}
        />
    );

    if (donationId === null) {
        return <ListRow title={day} subtitle={isSkipped ? 'Skipped' : 'Scheduled'} trailing={skipButton} />;
    }
    return (
        <ListRow
            title={day}
            subtitle={describePostedDonation(donation, now)}
            trailing={isOpen && !series.isPaused ? skipButton : undefined}
            onPress={() => open('Donation/Detail', {donationId})}
        />
    );
}
