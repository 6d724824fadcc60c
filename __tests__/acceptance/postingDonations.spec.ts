import {HOUR_MS} from '../../src/domain/durations';
import {addDays, toIsoDate} from '../../src/domain/routeDates';
import {
    addPhoto,
    fillFood,
    getDonorCard,
    openDonationForm,
    pickTime,
    postDonationThroughForm,
} from '../../test/acceptance/donationForm';
import {expect, getVisibleText, test} from '../../test/acceptance/fixtures';
import {setOffline} from '../../test/acceptance/network';

const getFutureDate = () => addDays(toIsoDate(Date.now(), 'America/New_York'), 3);

test('check 2: a pickup window of 10 minutes is refused with a window error', async ({town, openApp}) => {
    const donor = await town.createDonor();
    const page = await openApp(donor);
    await openDonationForm(page);
    await fillFood(page, {title: 'Rye loaves'});
    const date = getFutureDate();
    await pickTime(page, 'From', '16:00', date);
    await pickTime(page, 'Until', '16:10', date);

    await page.getByRole('button', {name: 'Post donation'}).click();

    await expect(page.getByRole('alert')).toContainText('The pickup window must be longer than 15 minutes.');
    await expect(page.getByRole('textbox', {name: 'What are you giving?'})).toHaveValue('Rye loaves');
    expect(await town.listDocuments('donations', {donorId: donor.id})).toEqual([]);
});

test('check 3: a saved donation is Open under Active, with a created event', async ({town, openApp}) => {
    const page = await openApp(await town.createDonor());

    await postDonationThroughForm(page, {title: 'Rye loaves'});

    await expect(page.getByRole('heading', {name: 'Active'})).toBeVisible();
    await expect(page.getByRole('heading', {name: 'Past'})).toBeHidden();
    await getDonorCard(page, 'Rye loaves', 'Open').click();
    await expect(getVisibleText(page, 'Created', {exact: true})).toBeVisible();
});

test('a donation is posted with the photos that were kept', async ({town, openApp}) => {
    const donor = await town.createDonor();
    const page = await openApp(donor);
    await openDonationForm(page);
    await fillFood(page, {title: 'Rye loaves'});
    for (let photoCount = 0; photoCount < 4; photoCount++) {
        await addPhoto(page);
    }
    await expect(page.getByRole('button', {name: 'View photo 4'})).toBeVisible();
    await expect(page.getByRole('button', {name: 'Add photo'})).toBeHidden();

    await page.getByRole('button', {name: 'View photo 2'}).click();
    await expect(page.getByRole('heading', {name: 'Photo 2 of 4'})).toBeVisible();
    await expect(page.getByRole('img', {name: 'Photo 2'})).toBeInViewport({ratio: 0.9});
    await page.getByRole('button', {name: 'Next photo'}).click();
    await expect(page.getByRole('heading', {name: 'Photo 3 of 4'})).toBeVisible();
    await page.getByRole('button', {name: 'Close'}).click();
    await page.getByRole('button', {name: 'Remove photo 1'}).click();
    await page.getByRole('button', {name: 'Post donation'}).click();

    await expect(getDonorCard(page, 'Rye loaves', 'Open')).toBeVisible();
    const [donation] = await town.listDocuments('donations', {donorId: donor.id});
    expect(await town.listDocuments('photos', {donationId: donation.id})).toHaveLength(3);
});

test('posting offline is blocked, and the kept form posts once after reconnecting', async ({town, openApp}) => {
    const donor = await town.createDonor();
    const page = await openApp(donor);
    await openDonationForm(page);
    await fillFood(page, {title: 'Rye loaves'});
    await setOffline(page, true);
    await expect(getVisibleText(page, /^Offline/)).toBeVisible();
    await addPhoto(page);

    await page.getByRole('button', {name: 'Post donation'}).click();
    await expect(getVisibleText(page, 'Everything you entered is still here.')).toBeVisible();
    expect(await town.listDocuments('donations', {donorId: donor.id})).toEqual([]);

    await setOffline(page, false);
    await expect(getVisibleText(page, /^Offline/)).toBeHidden();
    await page.getByRole('button', {name: 'Post donation'}).dblclick();

    await expect(getDonorCard(page, 'Rye loaves', 'Open')).toBeVisible();
    expect(await town.listDocuments('donations', {donorId: donor.id})).toMatchObject([
        {eventCount: 1, photoUrls: [expect.any(String)]},
    ]);
});

test('Donate again posts a copy with a fresh window in two taps', async ({town, openApp}) => {
    const donor = await town.createDonor();
    const windowStart = Date.now() + 48 * HOUR_MS;
    const times = {windowStart, windowEnd: windowStart + HOUR_MS, bestBefore: windowStart + 7 * HOUR_MS};
    const donationId = await town.postDonation(donor, {title: 'Rye loaves', allergens: ['gluten'], ...times});
    await donor.call('cancelDonation', {donationId});
    const page = await openApp(donor);

    await page.getByRole('button', {name: 'Donate again: Rye loaves'}).click();
    await page.getByRole('button', {name: 'Post donation'}).click();

    await expect(getDonorCard(page, 'Rye loaves', 'Open')).toBeVisible();
    const [copy] = await town.listDocuments('donations', {donorId: donor.id, status: 'open'});
    expect(copy).toMatchObject({allergens: ['gluten'], quantity: 20, bestBefore: copy.windowEnd + 6 * HOUR_MS});
    expect(copy.windowStart).toBeLessThanOrEqual(Date.now());
});

test('a phone set to Chicago picks and shows a New York pickup in New York time', async ({town, openApp}) => {
    const page = await openApp(await town.createDonor(), {timezoneId: 'America/Chicago'});
    await openDonationForm(page);
    await fillFood(page, {title: 'Rye loaves'});

    await pickTime(page, 'From', '21:00', getFutureDate());
    await expect(page.getByRole('button', {name: /^From, .*9:00\sPM E[SD]T$/})).toBeVisible();
    await page.getByRole('button', {name: 'Post donation'}).click();

    await expect(getDonorCard(page, 'Rye loaves', 'Open')).toContainText(/9:00–11:00\sPM E[SD]T/);
});
