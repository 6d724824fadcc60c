import {randomInt} from 'node:crypto';
import {generateRandomPhone} from '../../test/acceptance/createTown';
import {getDonorCard, postDonationThroughForm} from '../../test/acceptance/donationForm';
import {completeNextStop, startRoute} from '../../test/acceptance/driverRoute';
import {expect, selectTab, test} from '../../test/acceptance/fixtures';
import {
    clickButton,
    generateInvite,
    signUpDonor,
    signUpOrganization,
    signUpWithInvite,
} from '../../test/acceptance/signUp';

test('three new users take a donation from Open to Delivered, each seeing the others’ steps live', async ({
    openApp,
}) => {
    const title = `Rye loaves ${randomInt(100_000)}`;
    const [donorPage, staffPage, driverPage] = await Promise.all([openApp(), openApp(), openApp()]);
    await signUpDonor(donorPage, {phone: generateRandomPhone(), address: '218 Alder Street, Erie, PA 16502'});
    await signUpOrganization(staffPage, {phone: generateRandomPhone(), address: '400 Market Street, Erie, PA 16501'});
    await signUpWithInvite(driverPage, {phone: generateRandomPhone(), inviteCode: await generateInvite(staffPage)});
    await clickButton(staffPage, 'Back');
    await selectTab(staffPage, 'Nearby');

    await postDonationThroughForm(donorPage, {title});
    await clickButton(staffPage, `Claim ${title}`);
    await expect(getDonorCard(donorPage, title, 'Matched')).toBeVisible();

    await staffPage.getByRole('radio', {name: 'Diego Novak'}).click();
    await clickButton(staffPage, 'Assign to Diego Novak');
    await expect(getDonorCard(donorPage, title, 'Assigned')).toBeVisible();
    await selectTab(staffPage, 'Pickups');

    await startRoute(driverPage);
    await completeNextStop(driverPage, 'Two crates from the back door');
    await expect(getDonorCard(donorPage, title, 'In transit')).toBeVisible();
    await expect(staffPage.getByRole('tab', {name: 'In transit, 1'})).toBeVisible();

    await completeNextStop(driverPage, 'Left with the kitchen team');
    await expect(getDonorCard(donorPage, title, 'Delivered')).toBeVisible();
    await expect(staffPage.getByRole('tab', {name: 'Delivered, 1'})).toBeVisible();
});
