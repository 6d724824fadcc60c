import {useEffect} from 'react';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {Screen} from '../../../components/Screen';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {useNow} from '../../../hooks/useNow';
import {useNavigation} from '../../../navigation/useNavigation';
import {ConnectionBanner} from '../../shared/ConnectionBanner';
import {QueryPlaceholder} from '../../shared/QueryPlaceholder';
import {useExternalLinks} from '../../shared/useExternalLinks';
import {describeEditLock} from './describeEditLock';
import {DonationForm} from './DonationForm';
import {useDonationSource} from './useDonationSource';

/** The form for editing a stored donation, or for posting a copy of it. */
export function PrefilledDonationForm({donationId, isEdit}: {donationId: string; isEdit: boolean}) {
    const user = useCurrentUser();
    const now = useNow();
    const {close, setTitle} = useNavigation();
    const {callPhone} = useExternalLinks();
    const {source, liveDonation, isMissing, status} = useDonationSource(donationId, isEdit);

    useEffect(() => setTitle(isEdit ? 'Edit donation' : 'Donate again'), [isEdit, setTitle]);

    if (!source) {
        return (
            <Screen isScrollable banner={<ConnectionBanner />}>
                {isMissing ? (
                    <EmptyState title="This donation isn’t available" action={{label: 'Go back', onPress: close}} />
                ) : (
                    <QueryPlaceholder status={status} skeletonVariant="row" />
                )}
            </Screen>
        );
    }

    const lockMessage = isEdit && liveDonation ? describeEditLock(liveDonation, user, now) : null;
    const organization = lockMessage && liveDonation?.status === 'assigned' ? liveDonation.organization : null;
    const callButton = organization && (
        <Button
            label={`Call ${organization.name}`}
            icon="phone"
            variant="tonal"
            onPress={() => callPhone(organization.phone)}
        />
    );
    return <DonationForm source={source} lockMessage={lockMessage} secondaryAction={callButton} />;
}
