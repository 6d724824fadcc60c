import {useConfirm} from '../../../components/useConfirm';
import type {DonationSeries} from '../../../entities/DonationSeries';
import {useLiveQuery} from '../../../hooks/useLiveQuery';
import {useNavigation} from '../../../navigation/useNavigation';
import {buildDonorActiveQuery} from '../../../services/queries/donationQueries';
import {useOperationWithToast} from '../../shared/useOperationWithToast';
import {describePostedDates} from './describePostedDates';

export function useSeriesActions({id: seriesId, donorId}: DonationSeries) {
    const confirm = useConfirm();
    const {close} = useNavigation();
    const pauseOperation = useOperationWithToast('setSeriesPaused');
    const endOperation = useOperationWithToast('endSeries');
    const {items: activeDonations = []} = useLiveQuery(buildDonorActiveQuery(donorId));

    function buildMessage(summary: string): string {
        const donations = activeDonations
            .filter(donation => donation.seriesId === seriesId)
            .sort((first, second) => first.windowStart - second.windowStart);
        return [summary, ...describePostedDates(donations, Date.now())].join('\n\n');
    }

    async function pauseSeries() {
        const isConfirmed = await confirm({
            title: 'Pause this weekly donation?',
            message: buildMessage('Nothing new is posted until you resume.'),
            confirmLabel: 'Pause',
            cancelLabel: 'Keep it going',
        });
        if (isConfirmed) {
            await pauseOperation.run({seriesId, isPaused: true}, 'Weekly donation paused');
        }
    }

    async function endSeries() {
        const isConfirmed = await confirm({
            title: 'End this weekly donation?',
            message: buildMessage('It won’t be posted again. Past donations stay in your list.'),
            confirmLabel: 'End it',
            cancelLabel: 'Keep it',
            isDestructive: true,
        });
        if (isConfirmed && (await endOperation.run({seriesId}, 'Weekly donation ended'))) {
            close();
        }
    }

    return {
        pauseSeries,
        resumeSeries: () => pauseOperation.run({seriesId, isPaused: false}, 'Weekly donation resumed'),
        endSeries,
        isPausePending: pauseOperation.isPending,
        isEndPending: endOperation.isPending,
    };
}
