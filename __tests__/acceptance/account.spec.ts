import {generateRandomPhone} from '../../test/acceptance/createTown';
import {expect, getVisibleText, selectTab, test} from '../../test/acceptance/fixtures';
import {restartApp, setOffline} from '../../test/acceptance/network';
import {readSignInCode, submitSignIn} from '../../test/acceptance/signIn';
import {clickButton, confirmDialog, fillField, signUpDonor} from '../../test/acceptance/signUp';

async function requestDeletion(page) {
    await selectTab(page, 'Profile');
    await clickButton(page, 'Delete account');
    await clickButton(page, 'Delete my account');
    await confirmDialog(page, 'Delete');
}

async function signOut(page) {
    await selectTab(page, 'Profile');
    await clickButton(page, 'Sign out');
    await confirmDialog(page, 'Sign out');
}

test('check 1: a new user who signs up as a donor sees "No donations yet"', async ({openApp}) => {
    const page = await openApp();

    await signUpDonor(page, {phone: generateRandomPhone()});

    await expect(getVisibleText(page, 'No donations yet')).toBeVisible();
});

test('check 12: deleting a donor account cancels its Open donations and ends sign-in', async ({town, openApp}) => {
    const donor = await town.createDonor();
    const donationId = await town.postDonation(donor);
    const page = await openApp(donor);

    await requestDeletion(page);

    await expect(page.getByRole('button', {name: 'Create account'})).toBeVisible();
    await expect.poll(async () => (await town.getDonation(donationId)).status, {timeout: 30_000}).toBe('cancelled');
    await submitSignIn(page, donor.phone);
    await expect(page.getByRole('heading', {name: 'No account for this number'})).toBeVisible();
});

test('deletion asks for a new code when Firebase requires a recent sign-in', async ({town, openApp}) => {
    const donor = await town.createDonor();
    const page = await openApp(donor);
    // The Auth emulator never sends this refusal itself.
    const refusal = {
        status: 400,
        headers: {'access-control-allow-origin': '*'},
        json: {error: {message: 'CREDENTIAL_TOO_OLD_LOGIN_AGAIN'}},
    };
    await page.route(/accounts:delete/, route => route.fulfill(refusal), {times: 1});

    await requestDeletion(page);
    await expect(page.getByRole('heading', {name: 'Enter your code to delete your account'})).toBeVisible();
    await fillField(page, 'Code', await readSignInCode(donor.phone));

    await expect(page.getByRole('button', {name: 'Create account'})).toBeVisible();
    await expect(town.dependencies.auth.getUser(donor.id)).rejects.toMatchObject({code: 'auth/user-not-found'});
});

test('the push token is registered at sign-in and cleared at sign-out', async ({town, openApp}) => {
    const donor = await town.createDonor();
    const page = await openApp(donor);
    await expect.poll(async () => (await town.getUser(donor.id)).pushToken).toEqual(expect.any(String));

    await signOut(page);

    await expect(page.getByRole('button', {name: 'Create account'})).toBeVisible();
    expect((await town.getUser(donor.id)).pushToken).toBeNull();
});

test('signing out offline holds after a restart', async ({town, openApp}) => {
    const page = await openApp(await town.createDonor());
    await setOffline(page, true);

    await signOut(page);
    await expect(page.getByRole('button', {name: 'Create account'})).toBeVisible();
    await restartApp(page);

    await expect(page.getByRole('button', {name: 'Create account'})).toBeVisible();
});
