import {screen} from '@testing-library/react-native';
import {SeriesDetailScreen} from '../../src/screens/Donor/SeriesDetailScreen';
import {buildDonationQuery} from '../../src/services/queries/documentQueries';
import {buildDonorActiveQuery} from '../../src/services/queries/donationQueries';
import {buildDonorSeriesQuery} from '../../src/services/queries/seriesQueries';
import {buildDonation, buildUser} from '../../test/buildEntities';
import {buildSeries} from '../../test/buildSeries';
import {pressButton} from '../../test/interactions';
import {renderScreen} from '../../test/renderScreen';

beforeEach(() => jest.useFakeTimers({now: Date.parse('2027-03-10T19:00-05:00')}));
afterEach(() => jest.useRealTimers());

/** Tomorrow's date is posted and has `status`. */
function renderSeries(status) {
    const donation = buildDonation({status, seriesId: 'series', windowStart: Date.parse('2027-03-11T18:00-05:00')});
    const series = buildSeries({postedDates: [{date: '2027-03-11', donationId: donation.id}]});
    return renderScreen(<SeriesDetailScreen seriesId="series" />, {
        user: buildUser('donor'),
        queries: [
            [buildDonorSeriesQuery('donor'), [series]],
            [buildDonorActiveQuery('donor'), [donation]],
            [buildDonationQuery(donation.id), [donation]],
        ],
    });
}

test('skips a date that is not posted without asking', async () => {
    const {callOperation} = renderSeries('open');

    await pressButton('Skip Thu, Mar 18');

    expect(callOperation.mock.lastCall[1]).toEqual({seriesId: 'series', date: '2027-03-18', isSkipped: true});
});

test('asks before skipping a posted date', async () => {
    const {callOperation} = renderSeries('open');

    await pressButton('Skip Tomorrow');

    expect(screen.getByText(/skipping cancels it/)).toBeOnTheScreen();
    expect(callOperation).not.toHaveBeenCalled();
});

test('offers no skip for a claimed date', () => {
    renderSeries('matched');

    expect(screen.getByText('Matched · Riverside Pantry')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Skip Tomorrow'})).toBeNull();
});

test.each(['Pause', 'End weekly donation'])('"%s" says that a claimed date still goes ahead', async buttonName => {
    renderSeries('matched');

    await pressButton(buttonName);

    expect(screen.getByText(/Tomorrow: claimed by Riverside Pantry, so the pickup still goes ahead/)).toBeOnTheScreen();
});
