import {FormScreen} from '../../components/FormScreen';
import {Notice} from '../../components/Notice';
import {useToast} from '../../components/useToast';
import {HAND_BACK_REASONS} from '../../entities/Issue';
import type {Stop} from '../../entities/Route';
import {useIsOffline} from '../../hooks/useIsOffline';
import {useOrganization} from '../../hooks/useOrganization';
import {useNavigation} from '../../navigation/useNavigation';
import {ConnectionBanner} from '../shared/ConnectionBanner';
import {useOperationForm} from '../shared/useOperationForm';
import {useExternalLinks} from '../shared/useExternalLinks';
import {ReasonFields} from './ReasonFields';
import {StopLoader} from './StopLoader';
import {StopSummary} from './StopSummary';
import {useReasonForm} from './useReasonForm';

export function HandBackScreen({donationId}: {donationId: string}) {
    return (
        <StopLoader
            isMatch={stop => stop.donationId === donationId && stop.kind === 'pickup'}
            renderForm={({stop}) => <HandBackForm stop={stop} />}
        />
    );
}

function HandBackForm({stop}: {stop: Stop}) {
    const {selectTab} = useNavigation();
    const showToast = useToast();
    const isOffline = useIsOffline();
    const {item: organization} = useOrganization();
    const {callPhone} = useExternalLinks();
    const form = useReasonForm(HAND_BACK_REASONS);
    const submission = useOperationForm(form, {
        operation: 'handBackPickup',
        buildInput: values => ({donationId: stop.donationId, ...values}),
        onSuccess() {
            showToast('Handed back. Your team has been told.');
            // The driver can no longer read the donation, so its detail screen is closed too.
            selectTab('Route');
        },
    });

    return (
        <FormScreen {...submission} banner={<ConnectionBanner />} submitLabel="Hand back pickup">
            <StopSummary stop={stop} />
            {isOffline ? (
                <Notice
                    tone="warning"
                    message="Handing back needs a connection, so that your team can find another driver in time."
                    action={
                        organization
                            ? {label: `Call ${organization.name}`, onPress: () => callPhone(organization.phone)}
                            : undefined
                    }
                />
            ) : (
                <Notice
                    tone="neutral"
                    message="This pickup comes off your route, and your team finds another driver."
                />
            )}
            <ReasonFields control={form.control} label="Why can’t you make it?" reasons={HAND_BACK_REASONS} />
        </FormScreen>
    );
}
