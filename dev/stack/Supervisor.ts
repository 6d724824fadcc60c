import {spawn, type ChildProcess, type SpawnOptions} from 'node:child_process';
import {once} from 'node:events';
import {appendFileSync, mkdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {createInterface} from 'node:readline';
import {setTimeout as sleep} from 'node:timers/promises';
import {stripVTControlCharacters} from 'node:util';
import {buildDirectory, rootDirectory} from '../../scripts/paths';
import {StackError} from './StackError';

export const logDirectory = path.join(buildDirectory, 'logs');

const START_TIMEOUT_MS = 300_000;
const STOP_TIMEOUT_MS = 30_000;

export interface Command {
    command: string;
    args: string[];
    cwd?: string;
    /** Added to this process's environment. */
    env?: Record<string, string>;
}

export interface Service extends Command {
    /** Names the log file and prefixes the lines that reach the terminal. */
    name: string;
    readyPattern: RegExp;
    /** Output lines that match are printed as well as logged. */
    errorPattern: RegExp;
}

/** Owns child processes and other resources, so that one call releases all of them. */
export class Supervisor {
    private readonly abortController = new AbortController();
    private readonly cleanups: (() => unknown)[] = [];

    /** Rejects with the reason when a service exits by itself or `abort` is called. It never resolves. */
    readonly aborted = new Promise<never>((_resolve, reject) => {
        const {signal} = this.abortController;
        signal.addEventListener('abort', () => reject(signal.reason));
    });

    constructor() {
        // Without a handler, an abort that nobody awaits would end the process before the cleanups have run.
        this.aborted.catch(() => undefined);
    }

    abort(reason: unknown): void {
        this.abortController.abort(reason);
    }

    addCleanup(cleanup: () => unknown): void {
        this.cleanups.push(cleanup);
    }

    /** Starts a long-running process and resolves once it reports that it is ready. */
    async startService(service: Service): Promise<void> {
        mkdirSync(logDirectory, {recursive: true});
        const logPath = path.join(logDirectory, `${service.name}.log`);
        const logHint = `See ${path.relative(rootDirectory, logPath)}.`;
        writeFileSync(logPath, '');
        const child = this.spawnChild(service, ['ignore', 'pipe', 'pipe']);
        child.once('close', (exitCode, signal) => {
            this.abort(new StackError(`The ${service.name} process exited with ${signal ?? exitCode}. ${logHint}`));
        });

        const ready = new Promise<void>(resolve => {
            subscribeToOutput(child, line => {
                appendFileSync(logPath, `${line}\n`);
                if (service.readyPattern.test(line)) {
                    resolve();
                } else if (service.errorPattern.test(line) && !this.abortController.signal.aborted) {
                    console.error(`[${service.name}] ${line}`);
                }
            });
        });
        const timeout = sleep(START_TIMEOUT_MS, undefined, {ref: false}).then(() => {
            throw new StackError(`The ${service.name} process was not ready after ${START_TIMEOUT_MS} ms. ${logHint}`);
        });
        await Promise.race([ready, timeout, this.aborted]);
    }

    /** Runs a command to its end with the terminal as its output, and returns whether it exited with 0. */
    async runCommand(command: Command): Promise<boolean> {
        const [exitCode] = await once(this.spawnChild(command, ['ignore', 'inherit', 'inherit']), 'exit');
        return exitCode === 0;
    }

    /** Runs the cleanups in reverse order, so that clients stop before the servers that they use. */
    async stop(): Promise<void> {
        this.abort(new StackError('The services were stopped.'));
        for (let cleanup = this.cleanups.pop(); cleanup; cleanup = this.cleanups.pop()) {
            try {
                await cleanup();
            } catch (error) {
                console.error(error);
            }
        }
    }

    private spawnChild({command, args, cwd = rootDirectory, env}: Command, stdio: SpawnOptions['stdio']): ChildProcess {
        this.abortController.signal.throwIfAborted();
        // In its own process group the child receives exactly one SIGINT, from stopProcessGroup. A second one from
        // the terminal would make the Firebase CLI exit without stopping the Firestore emulator.
        const child = spawn(command, args, {cwd, env: {...process.env, ...env}, stdio, detached: true});
        child.once('error', error => this.abort(error));
        this.addCleanup(() => stopProcessGroup(child));
        return child;
    }
}

function subscribeToOutput(child: ChildProcess, onLine: (line: string) => void): void {
    for (const input of [child.stdout, child.stderr]) {
        if (input) {
            createInterface({input}).on('line', line => onLine(stripVTControlCharacters(line)));
        }
    }
}

async function stopProcessGroup(child: ChildProcess): Promise<void> {
    if (child.pid === undefined || child.exitCode !== null || child.signalCode !== null) {
        return;
    }
    const exited = once(child, 'exit');
    signalProcessGroup(child.pid, 'SIGINT');
    await Promise.race([exited, sleep(STOP_TIMEOUT_MS, undefined, {ref: false})]);
    // Ends a child that ignored SIGINT, and any worker that outlived it.
    signalProcessGroup(child.pid, 'SIGKILL');
    await exited;
}

function signalProcessGroup(groupId: number, signal: NodeJS.Signals): void {
    try {
        process.kill(-groupId, signal);
    } catch (error) {
        if ((error as NodeJS.ErrnoException).code !== 'ESRCH') {
            throw error;
        }
    }
}
