import type {Page} from '@playwright/test';
import {sizes} from '../../src/styles/tokens';

// A switch is left out, because SwitchRow makes its whole row the target.
const CONTROL_SELECTOR = [
    ...['button', 'link', 'tab', 'radio', 'checkbox'].map(role => `[role=${role}]`),
    'input:not([role=switch])',
    'select',
    'textarea',
].join(',');

/** Describes each visible control whose width or height is below `sizes.touchTarget`. */
export function listSmallTouchTargets(page: Page): Promise<string[]> {
    return page
        .locator(CONTROL_SELECTOR)
        .filter({visible: true})
        .evaluateAll(
            (controls: HTMLElement[], minSize) =>
                controls
                    .filter(control => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
                    .map(
                        control =>
                            `${control.ariaLabel ?? control.textContent}: ${control.offsetWidth}x${control.offsetHeight}`,
                    ),
            sizes.touchTarget,
        );
}
