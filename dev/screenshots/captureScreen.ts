import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import {expect, type Page} from '@playwright/test';
import {buildDirectory} from '../../scripts/paths';
import {listSmallTouchTargets} from './listSmallTouchTargets';

const outputDirectory = path.join(buildDirectory, 'screenshots');
const LAYOUT_DELAY_MS = 300;
const TALL_WINDOW_HEIGHT = 2000;

const SMALL_PHONE = {width: 320, height: 568, insets: {top: 20, bottom: 0}};
const LARGE_PHONE = {width: 390, height: 844, insets: {top: 47, bottom: 34}};

// The last variant is the one in which a page starts.
const VARIANTS = [
    {colorScheme: 'light', ...SMALL_PHONE},
    {colorScheme: 'dark', ...SMALL_PHONE},
    {colorScheme: 'dark', ...LARGE_PHONE},
    {colorScheme: 'light', ...LARGE_PHONE},
] as const;

async function listSeriousViolations(page: Page): Promise<string[]> {
    const {violations} = await new AxeBuilder({page})
        .setLegacyMode()
        .options({resultTypes: ['violations']})
        .analyze();
    return violations
        .filter(({impact}) => impact === 'serious' || impact === 'critical')
        .flatMap(({id, nodes}) => nodes.map(node => `${id}: ${node.html.slice(0, 200)}`));
}

/**
 * Writes `<name>-<scheme>-<width>.png` for both color schemes and both phone sizes. It scans both schemes with axe, and
 * checks the touch targets at both sizes.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
    const devTools = await page.context().newCDPSession(page);
    // A phone has no pointer that would highlight the last control pressed.
    await page.mouse.move(0, 0);
    for (const {colorScheme, width, height, insets} of VARIANTS) {
        await devTools.send('Emulation.setSafeAreaInsetsOverride', {insets});
        await page.emulateMedia({colorScheme});
        await page.setViewportSize({width, height});
        await page.waitForTimeout(LAYOUT_DELAY_MS);
        const filePath = path.join(outputDirectory, `${name}-${colorScheme}-${width}.png`);
        await page.screenshot({path: filePath, animations: 'disabled'});
        if (width === LARGE_PHONE.width) {
            expect.soft(await listSeriousViolations(page), `axe violations: ${name} ${colorScheme}`).toEqual([]);
        }
        if (colorScheme === 'light') {
            expect.soft(await listSmallTouchTargets(page), `small touch targets: ${name} ${width}`).toEqual([]);
        }
    }
}

/** Writes `<name>-tall.png`, in a window that shows what a phone reaches only by scrolling. */
export async function captureTallScreen(page: Page, name: string): Promise<void> {
    await page.setViewportSize({width: LARGE_PHONE.width, height: TALL_WINDOW_HEIGHT});
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await page.screenshot({path: path.join(outputDirectory, `${name}-tall.png`), animations: 'disabled'});
    await page.setViewportSize({width: LARGE_PHONE.width, height: LARGE_PHONE.height});
}
