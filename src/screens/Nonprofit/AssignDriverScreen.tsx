import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {useNow} from '../../hooks/useNow';
import {useOrganization} from '../../hooks/useOrganization';
import {useNavigation} from '../../navigation/useNavigation';
import {ConnectionBanner} from '../shared/ConnectionBanner';
import {QueryPlaceholder} from '../shared/QueryPlaceholder';
import {AssignmentForm} from './assignment/AssignmentForm';
import {NoDriversState} from './assignment/NoDriversState';
import {useAssignableDonations} from './assignment/useAssignableDonations';
import {useDrivers} from './useDrivers';

export interface AssignDriverScreenProps {
    donationIds: string[];
    onAssigned?: () => void;
}

export function AssignDriverScreen({donationIds, onAssigned}: AssignDriverScreenProps) {
    const now = useNow();
    const {close} = useNavigation();
    const {status: donationsStatus, donations} = useAssignableDonations(donationIds, now);
    const {status: driversStatus, drivers} = useDrivers();
    const {status: organizationStatus, item: organization} = useOrganization();

    if (donations?.length && drivers?.length && organization) {
        const unavailableCount = donationIds.length - donations.length;
        return <AssignmentForm {...{donations, drivers, organization, now, unavailableCount, onAssigned}} />;
    }

    function renderState() {
        if (donations?.length === 0) {
            return (
                <EmptyState
                    icon="check-circle-outline"
                    title="No driver needed"
                    message="This food was picked up, unmatched or cancelled in the meantime."
                    action={{label: 'Done', onPress: close}}
                />
            );
        }
        if (drivers?.length === 0) {
            return <NoDriversState />;
        }
        const hasFailed = [donationsStatus, driversStatus, organizationStatus].includes('failed');
        return <QueryPlaceholder status={hasFailed ? 'failed' : 'pending'} />;
    }

    return (
        <Screen banner={<ConnectionBanner />} isScrollable>
            {renderState()}
        </Screen>
    );
}
