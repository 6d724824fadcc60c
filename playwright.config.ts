import {defineConfig} from '@playwright/test';
import {emulatorEnvironment} from './dev/emulatorEnvironment';
import {previewUrl} from './dev/ports';
import {findChromium} from './dev/stack/findChromium';

// Tests read sign-in codes and arrange data through the Admin SDK.
Object.assign(process.env, emulatorEnvironment);

export default defineConfig({
    testDir: '__tests__/acceptance',
    outputDir: 'build/playwright',
    globalSetup: './test/setup/setUpPlaywright.ts',
    reporter: 'list',
    retries: 0,
    // A test opens up to three users' pages, on as few as two cores that also run the emulators and Metro.
    workers: 2,
    timeout: 180_000,
    expect: {timeout: 20_000},
    use: {
        baseURL: previewUrl,
        viewport: {width: 390, height: 844},
        hasTouch: true,
        locale: 'en-US',
        timezoneId: 'America/New_York',
        actionTimeout: 30_000,
        navigationTimeout: 60_000,
        screenshot: 'only-on-failure',
        launchOptions: {
            executablePath: findChromium(),
            // The Firestore SDK probes a Google host after a failed connection; tests resolve no name but loopback.
            args: ['--disable-quic', '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1'],
        },
    },
});
