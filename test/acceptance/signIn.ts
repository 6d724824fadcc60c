import {expect, type Page} from '@playwright/test';
import {getEmulatorFirestore} from '../../dev/emulatorFirestore';
import {SMS_COLLECTION} from '../../dev/functions/recordingSenders';

/** The code in the latest message that the recording SMS sender received for `phone`. */
export async function readSignInCode(phone: string): Promise<string> {
    const {docs} = await getEmulatorFirestore().collection(SMS_COLLECTION).where('phone', '==', phone).get();
    const [latestMessage] = docs.map(doc => doc.data()).sort((first, second) => second.sentAt - first.sentAt);
    const code = /\d{6}/.exec(latestMessage?.text)?.[0];
    if (!code) {
        throw new Error(`No sign-in code was sent: phone=${phone}`);
    }
    return code;
}

/** Goes from Welcome through the phone and code steps. */
export async function submitSignIn(page: Page, phone: string, entry: 'Sign in' | 'Create account' = 'Sign in') {
    await page.getByRole('button', {name: entry}).click();
    await page.getByRole('textbox', {name: 'Phone number'}).fill(phone);
    await page.getByRole('button', {name: 'Send code'}).click();
    const codeField = page.getByRole('textbox', {name: 'Code', exact: true});
    await expect(codeField).toBeVisible();
    await codeField.fill(await readSignInCode(phone));
}

export async function signIn(page: Page, phone: string) {
    await submitSignIn(page, phone);
    await expect(page.getByRole('tab', {name: 'Profile'})).toBeVisible();
}
