import {act, fireEvent, screen} from '@testing-library/react-native';
import {RECEIPT_STATEMENT} from '../../src/domain/records/buildReceipt';
import {ExportScreen} from '../../src/screens/Impact/ExportScreen';
import {ImpactSummaryCard} from '../../src/screens/Impact/ImpactSummaryCard';
import {ReceiptScreen} from '../../src/screens/Impact/ReceiptScreen';
import {SummaryScreen} from '../../src/screens/Impact/SummaryScreen';
import {buildOrganizationQuery} from '../../src/services/queries/documentQueries';
import {buildDeliveryQuery, buildImpactTotalsQuery} from '../../src/services/queries/recordQueries';
import {buildDelivery, buildReceiptIssuer} from '../../test/buildDelivery';
import {buildOrganization, buildUser} from '../../test/buildEntities';
import {pressButton} from '../../test/interactions';
import {renderScreen} from '../../test/renderScreen';

const organizationResult = [buildOrganizationQuery('org'), [buildOrganization()]];
const deliveryResult = [buildDeliveryQuery('donation'), [buildDelivery()]];

function buildTotalsResult(ownerId, month = '2027-03') {
    const categories = {produce: {deliveryCount: 4, onTimeCount: 3, weightMg: 224e6}};
    return [buildImpactTotalsQuery(ownerId, '2026-04'), [{id: month, ownerId, month, categories}]];
}

beforeEach(() => jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-03-15T12:00Z')));
afterEach(() => jest.restoreAllMocks());

describe('Impact tab', () => {
    test('staff see the organization’s on-time share', () => {
        renderScreen(<SummaryScreen />, {user: buildUser('npo_member'), queries: [buildTotalsResult('org')]});

        expect(screen.getByText('75%')).toBeOnTheScreen();
    });

    test('a driver sees their own totals and no records', () => {
        renderScreen(<SummaryScreen />, {user: buildUser('driver'), queries: [buildTotalsResult('driver')]});

        expect(screen.getByText('412 meals')).toBeOnTheScreen();
        expect(screen.queryByText('Records')).toBeNull();
    });

    test('the chart’s label states its figures in the user’s units', () => {
        const user = buildUser('donor', {preferences: {unitSystem: 'imperial', mutedNotificationTypes: []}});
        renderScreen(<SummaryScreen />, {user, queries: [buildTotalsResult('donor')]});

        expect(screen.getByLabelText(/March 2027: 4 deliveries · 494 lb/)).toBeOnTheScreen();
    });
});

test('before the month’s first delivery, the Home card shows the last twelve months', () => {
    renderScreen(<ImpactSummaryCard />, {user: buildUser('donor'), queries: [buildTotalsResult('donor', '2027-02')]});

    expect(screen.getByText('from 224 kg you gave in 12 months')).toBeOnTheScreen();
});

describe('receipt', () => {
    test('the statement is confirmed only after the admin has read it', async () => {
        const {callOperation} = renderScreen(<ReceiptScreen donationId="donation" />, {
            user: buildUser('npo_admin'),
            queries: [organizationResult, deliveryResult],
        });

        await pressButton('Review statement');
        expect(callOperation).not.toHaveBeenCalled();
        await pressButton('Yes, confirm');

        expect(callOperation).toHaveBeenCalledWith('confirmReceiptStatement', {}, expect.anything());
    });

    test('Retry loads the organization’s details after a failure', async () => {
        const callOperation = jest.fn().mockRejectedValueOnce(new Error()).mockResolvedValue(buildReceiptIssuer());
        const services = {callOperation, reconnect: async () => {}};
        renderScreen(<ReceiptScreen donationId="donation" />, {
            user: buildUser('donor'),
            queries: [deliveryResult],
            services,
        });
        await screen.findByText('We couldn’t load this');

        await pressButton('Retry');

        expect(await screen.findByText(RECEIPT_STATEMENT)).toBeOnTheScreen();
    });
});

describe('export', () => {
    function renderExport(listDeliveries, options = {}) {
        const services = {records: {listDeliveries}};
        const {adapters} = renderScreen(<ExportScreen />, {user: buildUser('npo_member'), services, ...options});
        return jest.spyOn(adapters.sharing, 'shareFile');
    }

    test('a double tap shares one file', async () => {
        const shareFile = renderExport(async () => [buildDelivery()]);
        const button = screen.getByRole('button', {name: 'Export CSV'});

        await act(async () => [button, button].forEach(element => fireEvent.press(element)));

        expect(shareFile.mock.calls).toMatchObject([[{fileName: 'gleanway-deliveries-2027-03-01-to-2027-03-31.csv'}]]);
    });

    test('a range without deliveries gives a message instead of a file', async () => {
        const shareFile = renderExport(async () => []);

        await pressButton('Export CSV');

        expect(screen.getByText(/Nothing was delivered on these days/)).toBeOnTheScreen();
        expect(shareFile).not.toHaveBeenCalled();
    });

    test('Cancel aborts the read', async () => {
        const listDeliveries = jest.fn(() => new Promise(() => {}));
        renderExport(listDeliveries);
        await pressButton('Export CSV');

        await pressButton('Cancel');

        expect(listDeliveries.mock.calls[0][2].signal.aborted).toBe(true);
    });

    test('an export is refused offline', async () => {
        renderExport(jest.fn(), {isOffline: true});

        await pressButton('Export CSV');

        expect(screen.getByText(/An export needs a connection/)).toBeOnTheScreen();
    });
});
