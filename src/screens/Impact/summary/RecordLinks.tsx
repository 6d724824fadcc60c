import {ListRow} from '../../../components/ListRow';
import {RowGroup} from '../../../components/RowGroup';
import {SectionHeader} from '../../../components/SectionHeader';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {useOrganization} from '../../../hooks/useOrganization';
import {useNavigation} from '../../../navigation/useNavigation';
import {StatementNotice} from '../StatementNotice';

export function RecordLinks() {
    const {role} = useCurrentUser();
    const {item: organization} = useOrganization();
    const {open} = useNavigation();

    return (
        <>
            <SectionHeader title="Records" />
            {role === 'npo_admin' && organization?.receiptStatementConfirmedAt === null && <StatementNotice />}
            <RowGroup>
                <ListRow
                    icon="receipt-text-outline"
                    title="Yearly summaries"
                    subtitle={role === 'donor' ? 'A PDF from each nonprofit' : 'A PDF for each donor'}
                    onPress={() => open('Impact/YearlyList', {})}
                />
                <ListRow
                    icon="file-table-outline"
                    title="Export a spreadsheet"
                    subtitle="Deliveries or monthly weights, as CSV"
                    onPress={() => open('Impact/Export', {})}
                />
            </RowGroup>
        </>
    );
}
