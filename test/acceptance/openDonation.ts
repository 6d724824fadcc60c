import type {Page} from '@playwright/test';
import {NOTIFICATION_TAP_EVENT} from '../../dev/standIns/standInKeys';

/** Opens Donation Detail the way a tap on a notification does, from any screen. */
export async function openDonation(page: Page, donationId: string) {
    await page.evaluate(
        ([eventName, id]) => window.dispatchEvent(new CustomEvent(eventName, {detail: {donationId: id}})),
        [NOTIFICATION_TAP_EVENT, donationId] as const,
    );
}
