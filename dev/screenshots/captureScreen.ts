import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import {expect, type Page} from '@playwright/test';
import {buildDirectory} from '../../scripts/paths';

const outputDirectory = path.join(buildDirectory, 'screenshots');
const LAYOUT_DELAY_MS = 400;

// The last variant is the one in which a page starts, so the page continues unchanged.
const VARIANTS = [
    {colorScheme: 'light', width: 320, height: 568},
    {colorScheme: 'dark', width: 320, height: 568},
    {colorScheme: 'dark', width: 390, height: 844},
    {colorScheme: 'light', width: 390, height: 844},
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

/** Writes `<name>-<scheme>-<width>.png` for both color schemes and both phone sizes, and scans both schemes with axe. */
export async function captureScreen(page: Page, name: string): Promise<void> {
    for (const {colorScheme, width, height} of VARIANTS) {
        await page.emulateMedia({colorScheme});
        await page.setViewportSize({width, height});
        await page.waitForTimeout(LAYOUT_DELAY_MS);
        const filePath = path.join(outputDirectory, `${name}-${colorScheme}-${width}.png`);
        await page.screenshot({path: filePath, animations: 'disabled'});
        if (width === 390) {
            expect.soft(await listSeriousViolations(page), `axe violations: ${name} ${colorScheme}`).toEqual([]);
        }
    }
}
