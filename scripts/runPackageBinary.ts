import {execFileSync} from 'node:child_process';
import path from 'node:path';
import {rootDirectory} from './paths';

/** Runs a command from node_modules/.bin and returns its standard output. Throws on a non-zero exit status. */
export function runPackageBinary(name: string, args: string[]): string {
    return execFileSync(path.join(rootDirectory, 'node_modules/.bin', name), args, {
        cwd: rootDirectory,
        encoding: 'utf8',
        maxBuffer: Infinity,
        stdio: ['ignore', 'pipe', 'inherit'],
    });
}
