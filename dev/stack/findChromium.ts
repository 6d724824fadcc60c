import {findExecutable} from './findExecutable';
import {StackError} from './StackError';

const executableNames = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium(): string {
    const executablePath = process.env.CHROMIUM_PATH || executableNames.map(findExecutable).find(Boolean);
    if (!executablePath) {
        throw new StackError('Chromium was not found. Put it on PATH, or set CHROMIUM_PATH to its executable.');
    }
    return executablePath;
}
