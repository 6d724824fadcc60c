import {ports} from '../ports';
import type {Supervisor} from './Supervisor';
import {warmPreviewBundle} from './warmPreviewBundle';

const errorPattern = /^\s*error\b/i;

export async function startPhoneMetro(supervisor: Supervisor): Promise<void> {
    await supervisor.startService({
        name: 'metro',
        command: 'node_modules/.bin/react-native',
        args: ['start', '--no-interactive', '--port', String(ports.metro)],
        // The CLI prints "Dev server ready" only in interactive mode.
        readyPattern: /Welcome to Metro/,
        errorPattern,
    });
}

export async function startPreviewMetro(supervisor: Supervisor): Promise<void> {
    await supervisor.startService({
        name: 'preview',
        command: process.execPath,
        args: ['--import', 'tsx', 'dev/preview/servePreview.ts'],
        readyPattern: /Preview server ready/,
        errorPattern,
    });
    // A compile error leaves the services running, since Metro recompiles once the source is fixed.
    await warmPreviewBundle().catch((error: Error) => console.error(error.message));
}
