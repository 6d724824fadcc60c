import {Screen} from '../../components/Screen';
import {useOrganization} from '../../hooks/useOrganization';
import {ConnectionBanner} from '../shared/ConnectionBanner';
import {QueryPlaceholder} from '../shared/QueryPlaceholder';
import {SettingsForm} from './SettingsForm';

export function OrganizationScreen() {
    const {status, item: organization} = useOrganization();

    return organization ? (
        <SettingsForm organization={organization} />
    ) : (
        <Screen isScrollable banner={<ConnectionBanner />}>
            <QueryPlaceholder status={status} skeletonVariant="row" />
        </Screen>
    );
}
