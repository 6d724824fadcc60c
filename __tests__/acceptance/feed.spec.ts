import type {Page} from '@playwright/test';
import {ports} from '../../dev/ports';
import {expect, getVisibleText, test} from '../../test/acceptance/fixtures';

/** Delays the page's operations until the result is called. Its listeners are not affected. */
async function delayOperations(page: Page) {
    let releaseOperations;
    const release = new Promise(resolve => (releaseOperations = resolve));
    await page.context().route(
        url => url.port === String(ports.functions),
        route => release.then(() => route.continue()),
    );
    return releaseOperations;
}

test('check 4: the feed of a 15 km radius lists a donation at 12 km and not one at 20 km', async ({town, openApp}) => {
    const [donor, {admin}] = await Promise.all([town.createDonor(), town.createOrganization({serviceRadiusKm: 15})]);
    await town.postDonation(donor, {title: 'Near loaves', address: town.buildAddress(12, 0)});
    // The corner of the bounding box, which only the distance check excludes.
    await town.postDonation(donor, {title: 'Far loaves', address: town.buildAddress(14.14, 14.14)});

    const page = await openApp(admin);

    await expect(page.getByRole('button', {name: /^Near loaves, .* 12\skm/})).toBeVisible();
    await expect(page.getByRole('button', {name: 'Far loaves'})).toHaveCount(0);
});

test('check 5: of two organizations that tap Claim, one succeeds and the other is told', async ({town, openApp}) => {
    const [donor, winner, loser] = await Promise.all([
        town.createDonor(),
        town.createOrganization(),
        town.createOrganization({name: 'Harbor Shelter'}),
    ]);
    const donationId = await town.postDonation(donor);
    const [winnerPage, loserPage] = await Promise.all([openApp(winner.admin), openApp(loser.admin)]);
    const releaseLosingClaim = await delayOperations(loserPage);

    await loserPage.getByRole('button', {name: 'Claim Sourdough loaves'}).click();
    await winnerPage.getByRole('button', {name: 'Claim Sourdough loaves'}).click();
    await expect(getVisibleText(loserPage, 'No open donations nearby')).toBeVisible();
    releaseLosingClaim();

    await expect(loserPage.getByRole('alert')).toContainText('Already claimed by another organization');
    await expect(winnerPage.getByRole('heading', {name: 'Assign driver'})).toBeVisible();
    expect(await town.getDonation(donationId)).toMatchObject({status: 'matched', orgId: winner.id});
});
