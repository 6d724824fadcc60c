import {generateRandomPhone} from '../../test/acceptance/createTown';
import {expect, getVisibleText} from '../../test/acceptance/fixtures';
import {hangRequests} from '../../test/acceptance/network';
import {readSignInCode, submitSignIn} from '../../test/acceptance/signIn';
import {clickButton, confirmDialog, fillField} from '../../test/acceptance/signUp';
import {STAND_IN_KEYS} from '../standIns/standInKeys';
import {captureScreen} from './captureScreen';
import {test} from './fixtures';

test('sign-in', async ({openApp}) => {
    const page = await openApp();
    const phone = generateRandomPhone();
    await expect(page.getByRole('button', {name: 'Sign in'})).toBeVisible();
    await captureScreen(page, 'onboarding-welcome');

    await clickButton(page, 'Sign in');
    await fillField(page, 'Phone number', '(412) 55-0142');
    await clickButton(page, 'Send code');
    await captureScreen(page, 'onboarding-phone-error');

    await fillField(page, 'Phone number', phone);
    const releaseFunctions = await hangRequests(page, 'functions');
    await clickButton(page, 'Send code');
    await expect(page.getByRole('button', {name: 'Retry'})).toBeVisible({timeout: 30_000});
    await captureScreen(page, 'onboarding-phone-timeout');

    await releaseFunctions();
    await clickButton(page, 'Retry');
    await fillField(page, 'Code', '204');
    await captureScreen(page, 'onboarding-code');

    await fillField(page, 'Code', await readSignInCode(phone));
    await expect(getVisibleText(page, 'No account for this number')).toBeVisible();
    await captureScreen(page, 'onboarding-no-account');

    const releaseFirestore = await hangRequests(page, 'firestore');
    await clickButton(page, 'Create account');
    await expect(page.getByRole('button', {name: 'Retry'})).toBeVisible({timeout: 20_000});
    await captureScreen(page, 'onboarding-launch-offline');

    await releaseFirestore();
    // The SDK reconnects by itself, within its maximum backoff, and that removes the Retry button.
    await expect(getVisibleText(page, 'How will you help?')).toBeVisible({timeout: 90_000});
    await captureScreen(page, 'onboarding-roles');
});

test('role forms', async ({openApp}) => {
    const page = await openApp();
    await submitSignIn(page, generateRandomPhone(), 'Create account');
    await clickButton(page, 'Donate food');
    await captureScreen(page, 'onboarding-donor');

    await clickButton(page, 'Back');
    await clickButton(page, 'Join a team');
    await fillField(page, 'Invite code', 'K7PM 3X');
    await clickButton(page, 'Join team');
    await captureScreen(page, 'onboarding-join-error');

    await clickButton(page, 'Back');
    await confirmDialog(page, 'Discard');
    await clickButton(page, 'Set up a nonprofit');
    await captureScreen(page, 'onboarding-organization');
});

test('address picker', async ({openApp}) => {
    const page = await openApp();
    await page.evaluate(key => localStorage.setItem(key, 'denied'), STAND_IN_KEYS.getPromptResponseKey('location'));
    await submitSignIn(page, generateRandomPhone(), 'Create account');
    await clickButton(page, 'Donate food');
    await clickButton(page, 'Add pickup address');
    await clickButton(page, 'Use my current location');
    await captureScreen(page, 'address-search-denied');

    await fillField(page, 'Address', '12 Main Street, Springfield');
    await clickButton(page, 'Find on map');
    await expect(getVisibleText(page, 'Which one do you mean?')).toBeVisible();
    await captureScreen(page, 'address-search-ambiguous');

    await clickButton(page, 'None of these');
    await clickButton(page, 'Use this address');
    await captureScreen(page, 'address-pin-unknown');

    await clickButton(page, 'Change');
    await fillField(page, 'Address', '218 Alder Street, Pittsburgh, PA 15222');
    await clickButton(page, 'Find on map');
    await expect(getVisibleText(page, 'The pin is approximate')).toBeVisible();
    await captureScreen(page, 'address-pin-approximate');

    await page.getByRole('group', {name: 'Map with the address pin'}).click({position: {x: 120, y: 120}});
    await captureScreen(page, 'address-pin-exact');
});
