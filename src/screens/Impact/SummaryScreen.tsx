import {useState} from 'react';
import {EmptyState} from '../../components/EmptyState';
import {createOptions} from '../../components/Option';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {Tabs} from '../../components/Tabs';
import type {ImpactPeriod} from '../../domain/records/summarizeImpact';
import {isStaffRole} from '../../entities/User';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useOrganization} from '../../hooks/useOrganization';
import {ConnectionBanner} from '../shared/ConnectionBanner';
import {QueryPlaceholder} from '../shared/QueryPlaceholder';
import {ImpactFigures} from './summary/ImpactFigures';
import {RecordLinks} from './summary/RecordLinks';
import {useImpactSummary} from './useImpactSummary';

const PERIOD_OPTIONS = createOptions<ImpactPeriod>({twelveMonths: '12 months', year: 'This year', month: 'This month'});

export function SummaryScreen() {
    const {role, displayName} = useCurrentUser();
    const {item: organization} = useOrganization();
    const [period, setPeriod] = useState<ImpactPeriod>('twelveMonths');
    const {status, summary} = useImpactSummary(period);

    function renderContent() {
        if (!summary) {
            return <QueryPlaceholder status={status} />;
        }
        if (summary.months.every(({deliveryCount}) => deliveryCount === 0)) {
            return (
                <EmptyState
                    illustration="produce"
                    title="Every delivery adds up"
                    message="Once food is delivered, you’ll see the meals and weight of the last 12 months here."
                />
            );
        }
        return (
            <>
                <Tabs accessibilityLabel="Period" options={PERIOD_OPTIONS} value={period} onChange={setPeriod} />
                <ImpactFigures summary={summary} period={period} />
            </>
        );
    }

    return (
        <Screen isScrollable banner={<ConnectionBanner />}>
            <ScreenHeader eyebrow={isStaffRole(role) ? organization?.name : displayName} title="Your impact" />
            {renderContent()}
            {summary && role !== 'driver' && <RecordLinks />}
        </Screen>
    );
}
