import {DateTime} from 'luxon';
import {useStore} from 'zustand';
import {OfflineBanner} from '../../components/OfflineBanner';
import {useIsOffline} from '../../hooks/useIsOffline';
import {useServices} from '../../hooks/useServices';

function formatBannerText(lastUpdatedAt: number | undefined): string {
    if (lastUpdatedAt === undefined) {
        return 'Offline';
    }
    const updateTime = DateTime.fromMillis(lastUpdatedAt);
    const format = updateTime.hasSame(DateTime.now(), 'day') ? 'HH:mm' : 'HH:mm, LLL d';
    return `Offline – last updated ${updateTime.toFormat(format)}`;
}

export function ConnectionBanner() {
    const lastUpdatedAt = useStore(useServices().connection, connection => connection.lastUpdatedAt);
    return useIsOffline() ? <OfflineBanner text={formatBannerText(lastUpdatedAt)} /> : null;
}
