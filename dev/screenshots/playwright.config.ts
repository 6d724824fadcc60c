import {defineConfig} from '@playwright/test';
import acceptanceConfig from '../../playwright.config';

export default defineConfig(acceptanceConfig, {
    testDir: '.',
    outputDir: '../../build/playwright',
    globalSetup: '../../test/setup/setUpPlaywright.ts',
    timeout: 600_000,
    use: {contextOptions: {reducedMotion: 'reduce'}},
});
