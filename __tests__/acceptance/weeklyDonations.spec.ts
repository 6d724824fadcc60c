import {DateTime} from 'luxon';
import {fillFood, getDonorCard, pickTime} from '../../test/acceptance/donationForm';
import {expect, getVisibleText, test} from '../../test/acceptance/fixtures';

test('a weekly donation is posted ahead, and can be skipped, restored, paused and ended', async ({town, openApp}) => {
    const page = await openApp(await town.createDonor());
    const clickButton = (name: string | RegExp) => page.getByRole('button', {name, exact: true}).first().click();
    const confirmDialog = (name: string) => page.getByRole('alertdialog').getByRole('button', {name}).click();
    const postedRow = getVisibleText(page, 'Open · Waiting for a nonprofit');
    // Three hours ahead is inside the posting lead at any time of day.
    const firstPickup = DateTime.now().setZone('America/New_York').setLocale('en-US').plus({hours: 3});

    await clickButton('Weekly donations');
    await clickButton('New weekly donation');
    await fillFood(page, {title: 'Day-old bread'});
    await page.getByRole('checkbox', {name: firstPickup.toFormat('ccc'), exact: true}).click();
    await pickTime(page, 'From', firstPickup.toFormat('HH:mm'));
    await clickButton('Start weekly donation');
    await clickButton(/^Day-old bread, Every/);
    await expect(postedRow).toBeVisible();

    await clickButton(/^Skip To/);
    await confirmDialog('Skip it');
    await expect(postedRow).toBeHidden();
    await clickButton(/^Restore/);
    await expect(postedRow).toBeVisible();

    await clickButton('Pause');
    await expect(page.getByRole('alertdialog')).toContainText('posted but not claimed, so it will be cancelled');
    await confirmDialog('Pause');
    await expect(postedRow).toBeHidden();
    await clickButton('Resume');
    await expect(postedRow).toBeVisible();

    await clickButton('End weekly donation');
    await confirmDialog('End it');
    await expect(page.getByRole('heading', {name: 'Set it once, give every week'})).toBeVisible();
    await clickButton('Back');
    await expect(getDonorCard(page, 'Day-old bread', 'Cancelled')).toHaveCount(3);
    await expect(getDonorCard(page, 'Day-old bread', 'Open')).toBeHidden();
});
