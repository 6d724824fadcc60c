import {expect, type Page} from '@playwright/test';

interface FoodEntry {
    title: string;
    /** The category's label. */
    category?: string;
    amount?: string;
}

/** Fills the required fields of the donation form or the weekly form. */
export async function fillFood(page: Page, {title, category = 'Bakery', amount = '12'}: FoodEntry) {
    await page.getByRole('textbox', {name: 'What are you giving?'}).fill(title);
    await page.getByRole('combobox', {name: 'Category'}).selectOption({label: category});
    await page.getByRole('textbox', {name: 'Amount'}).fill(amount);
}

export async function openDonationForm(page: Page) {
    await page.getByRole('button', {name: 'Create', exact: true}).click();
    await expect(page.getByRole('heading', {name: 'New donation'})).toBeVisible();
}

/** A card on Donor Home. `status` is the label of its chip. */
export function getDonorCard(page: Page, title: string, status: string) {
    return page.getByRole('button', {name: `${title}, ${status},`});
}

/** Posts from Donor Home with the default window, and returns there. */
export async function postDonationThroughForm(page: Page, food: FoodEntry) {
    await openDonationForm(page);
    await fillFood(page, food);
    await page.getByRole('button', {name: 'Post donation'}).click();
    await expect(getDonorCard(page, food.title, 'Open')).toBeVisible();
}

/** `time` is `HH:mm` and `date` is `yyyy-MM-dd`, both in the pickup's zone. */
export async function pickTime(page: Page, rowTitle: string, time: string, date?: string) {
    await page.getByRole('button', {name: `${rowTitle}, `}).click();
    const dialog = page.getByRole('dialog');
    if (date) {
        await dialog.getByLabel('Date').fill(date);
    }
    await dialog.getByLabel('Time', {exact: true}).fill(time);
    await page.getByRole('button', {name: 'Done'}).click();
}

export async function addPhoto(page: Page) {
    await page.getByRole('button', {name: 'Add photo'}).click();
    await page.getByRole('button', {name: 'Take photo'}).click();
    await page.getByRole('button', {name: 'Use photo'}).click();
}
