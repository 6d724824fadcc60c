import {defineConfig} from '@playwright/test';
import acceptanceConfig from '../../playwright.config';
import {TIME_ZONE} from './timeZones';

export default defineConfig(acceptanceConfig, {
    testDir: '.',
    outputDir: '../../build/playwright',
    globalSetup: '../../test/setup/setUpPlaywright.ts',
    timeout: 600_000,
    use: {timezoneId: TIME_ZONE, contextOptions: {reducedMotion: 'reduce'}},
});
