import {readFile} from 'node:fs/promises';
import type {Page} from '@playwright/test';
import {PDFDocument} from 'pdf-lib';
import {createDonationSteps} from '../../dev/seed/createDonationSteps';
import {expect, getVisibleText, selectTab, test} from '../../test/acceptance/fixtures';
import {clickButton} from '../../test/acceptance/signUp';
import {parseCsv} from '../../test/parseCsv';

async function readSharedFile(page: Page, buttonName: string) {
    const [download] = await Promise.all([page.waitForEvent('download'), clickButton(page, buttonName)]);
    return readFile(await download.path());
}

test('a delivery reaches the donor’s impact, yearly summary and export', async ({town, openApp}) => {
    const donor = await town.createDonor({displayName: 'Café Olé'});
    const organization = await town.createOrganization();
    const driver = await town.addDriver(organization);
    const {claimAndAssign, completeStop} = createDonationSteps(town.dependencies);
    const page = await openApp(donor);

    for (const food of [
        {title: 'Crêpes', quantity: 10, unit: 'kg'},
        {title: '=Rolls', quantity: 3, unit: 'boxes'},
    ]) {
        const donationId = await town.postDonation(donor, food);
        await claimAndAssign(organization.admin, driver, donationId);
        await completeStop(driver, donationId, 'pickup', 'Collected');
        await completeStop(driver, donationId, 'dropoff', 'Delivered');
    }
    await organization.admin.call('confirmReceiptStatement', {});

    await expect(page.getByRole('button', {name: /^18 meals from 10 kg you gave/})).toBeVisible();
    await selectTab(page, 'Impact');
    await expect(getVisibleText(page, 'Plus 3 boxes')).toBeVisible();

    await page.getByRole('button', {name: 'Yearly summaries'}).click();
    await page.getByRole('button', {name: 'Riverside Pantry'}).click();
    await expect(getVisibleText(page, 'No goods or services were provided')).toBeVisible();
    const pdf = await PDFDocument.load(await readSharedFile(page, 'Share PDF'));
    expect(pdf.getTitle()).toContain('Riverside Pantry · Café Olé');
    await clickButton(page, 'Close');
    await clickButton(page, 'Back');

    await page.getByRole('button', {name: 'Export a spreadsheet'}).click();
    expect(parseCsv(String(await readSharedFile(page, 'Export CSV')))).toMatchObject([
        {Food: 'Crêpes', Donor: 'Café Olé', 'Weight (lb)': '22.046'},
        {Food: "'=Rolls", 'Delivered amount': '3', 'Weight (lb)': ''},
    ]);
});
