import type {DonationSeries} from '../../../entities/DonationSeries';
import type {EpochMs} from '../../../entities/fields';
import {useLiveQuery} from '../../../hooks/useLiveQuery';
import {useNavigation} from '../../../navigation/useNavigation';
import {buildDonorActiveQuery} from '../../../services/queries/donationQueries';
import {useConfirmedOperation} from '../../shared/useConfirmedOperation';
import {useOperationWithToast} from '../../shared/useOperationWithToast';
import {describePostedDates} from './describePostedDates';

/** The props of the Pause, Resume and End buttons. */
export function useSeriesActions({id: seriesId, donorId}: DonationSeries, now: EpochMs) {
    const {close} = useNavigation();
    const {items: activeDonations = []} = useLiveQuery(buildDonorActiveQuery(donorId));
    const postedDonations = activeDonations
        .filter(donation => donation.seriesId === seriesId)
        .sort((first, second) => first.windowStart - second.windowStart);
    const buildMessage = (summary: string) => [summary, ...describePostedDates(postedDonations, now)].join('\n\n');

    const pauseProps = useConfirmedOperation('setSeriesPaused', {
        input: {seriesId, isPaused: true},
        confirmation: {
            title: 'Pause this weekly donation?',
            message: buildMessage('Nothing new is posted until you resume.'),
            confirmLabel: 'Pause',
            cancelLabel: 'Keep it going',
        },
        successMessage: 'Weekly donation paused',
    });
    const endProps = useConfirmedOperation('endSeries', {
        input: {seriesId},
        confirmation: {
            title: 'End this weekly donation?',
            message: buildMessage('It won’t be posted again. Past donations stay in your list.'),
            confirmLabel: 'End it',
            cancelLabel: 'Keep it',
            isDestructive: true,
        },
        successMessage: 'Weekly donation ended',
        onSuccess: close,
    });
    const resumeOperation = useOperationWithToast('setSeriesPaused');
    const resumeProps = {
        isLoading: resumeOperation.isPending,
        onPress: () => void resumeOperation.run({seriesId, isPaused: false}, 'Weekly donation resumed'),
    };

    return {pauseProps, resumeProps, endProps};
}
