import {memo} from 'react';
import type {EpochMs} from '../../../entities/fields';
import type {Report} from '../../../entities/Report';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {useDonation} from '../../../hooks/useDonation';
import {ThumbnailStrip} from '../../Photo/ThumbnailStrip';
import {useOperationWithToast} from '../../shared/useOperationWithToast';
import {CardActions} from '../CardActions';
import {AttentionCard} from './AttentionCard';
import {describeReport} from './describeAttention';
import {useCallDriverAction} from './useCallDriverAction';

export const ReportAttentionRow = memo(function ReportAttentionRow({report, now}: {report: Report; now: EpochMs}) {
    const {unitSystem} = useCurrentUser().preferences;
    const conflict = report.type === 'offline_conflict' ? report : undefined;
    const unit = useDonation(conflict?.measurement ? report.donationId : null).item?.unit;
    const callDriver = useCallDriverAction(conflict?.driverId ?? null);
    const {run, isPending} = useOperationWithToast('resolveReport');
    const resolve = {
        label: conflict ? 'Mark resolved' : 'Mark as checked',
        isLoading: isPending,
        onPress: () => void run({reportId: report.id}, 'Taken off Needs attention'),
    };

    return (
        <AttentionCard
            {...describeReport(report, {unit, unitSystem, now})}
            donationId={report.donationId}
            title={report.donationTitle}>
            {conflict?.photoUrl && <ThumbnailStrip photos={[{photoId: conflict.photoUrl}]} label="proof photo" />}
            <CardActions subject={report.donationTitle} action={resolve} secondaryAction={callDriver} />
        </AttentionCard>
    );
});
