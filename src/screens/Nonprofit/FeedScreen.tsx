import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {useOrganization} from '../../hooks/useOrganization';
import {ConnectionBanner} from '../shared/ConnectionBanner';
import {QueryPlaceholder} from '../shared/QueryPlaceholder';
import {FEED_TITLE, FeedList} from './feed/FeedList';

export function FeedScreen() {
    const {status, item: organization} = useOrganization();

    return (
        <Screen banner={<ConnectionBanner />} isScrollable={!organization}>
            {organization ? (
                <FeedList organization={organization} />
            ) : (
                <>
                    <ScreenHeader title={FEED_TITLE} />
                    <QueryPlaceholder status={status} />
                </>
            )}
        </Screen>
    );
}
