import {expect, type Page} from '@playwright/test';
import {submitSignIn} from './signIn';

const DEFAULT_ADDRESS = '218 Alder Street, Pittsburgh, PA 15222';

export async function clickButton(page: Page, name: string) {
    await page.getByRole('button', {name}).click();
}

export async function fillField(page: Page, name: string, text: string) {
    await page.getByRole('textbox', {name, exact: true}).fill(text);
}

export async function confirmDialog(page: Page, buttonName: string) {
    await page.getByRole('alertdialog').getByRole('button', {name: buttonName, exact: true}).click();
}

/** Fills the empty address field `label` with a typed address, and accepts the geocoder's pin. */
export async function pickAddress(page: Page, label: string, text = DEFAULT_ADDRESS) {
    await clickButton(page, `Add ${label}`);
    await fillField(page, 'Address', text);
    await clickButton(page, 'Find on map');
    await clickButton(page, 'Use this address');
}

interface SignUpOptions {
    phone: string;
    name?: string;
    address?: string;
}

// Each sign-up starts on Welcome and ends on the role's first tab.

export async function signUpDonor(page: Page, {phone, name = 'Sam Rivera', address}: SignUpOptions) {
    await submitSignIn(page, phone, 'Create account');
    await clickButton(page, 'Donate food');
    await fillField(page, 'Your name', name);
    await pickAddress(page, 'pickup address', address);
    await clickButton(page, 'Start donating');
    await expect(page.getByRole('tab', {name: 'Donations'})).toBeVisible();
}

export async function signUpOrganization(page: Page, {phone, name = 'Riverside Pantry', address}: SignUpOptions) {
    await submitSignIn(page, phone, 'Create account');
    await clickButton(page, 'Set up a nonprofit');
    await fillField(page, 'Organization name', name);
    await fillField(page, 'Organization phone', '(412) 555-0142 x23');
    await pickAddress(page, 'organization address', address);
    await fillField(page, 'Your name', 'Ada Okafor');
    await clickButton(page, 'Create organization');
    await expect(page.getByRole('tab', {name: 'Nearby'})).toBeVisible();
}

export async function signUpWithInvite(
    page: Page,
    {phone, inviteCode, name = 'Diego Novak', address}: SignUpOptions & {inviteCode: string},
) {
    await submitSignIn(page, phone, 'Create account');
    await clickButton(page, 'Join a team');
    await fillField(page, 'Invite code', inviteCode);
    await fillField(page, 'Your name', name);
    await pickAddress(page, 'your address', address);
    await clickButton(page, 'Join team');
    await expect(page.getByRole('tab', {name: 'Profile'})).toBeVisible();
}

export async function openTeam(page: Page) {
    await page.getByRole('tab', {name: 'Profile'}).click();
    await page.getByRole('button', {name: /^Team/}).click();
}

/** Starts on any tab of an admin, ends on Team, and returns the code as it is displayed. */
export async function generateInvite(page: Page, role: 'Driver' | 'Staff' = 'Driver'): Promise<string> {
    await openTeam(page);
    await clickButton(page, 'Invite someone');
    await page.getByRole('radio', {name: new RegExp(`^${role}`)}).click();
    await clickButton(page, 'Generate code');
    const inviteCode = await page.getByText(/^[A-Z\d]{4} [A-Z\d]{4}$/).innerText();
    await clickButton(page, 'Close');
    return inviteCode;
}
