import {constants} from 'node:os';
import {StackError} from './StackError';
import {Supervisor} from './Supervisor';

const terminationSignals = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

/**
 * Runs a command's `main`, stops whatever it started, and exits with the code that it returned. A termination
 * signal, an uncaught error or the exit of a service ends `main` early.
 */
export async function withSupervisor(main: (supervisor: Supervisor) => Promise<number>): Promise<never> {
    const supervisor = new Supervisor();
    let exitCode = 1;
    for (const signal of terminationSignals) {
        process.on(signal, () => {
            exitCode = 128 + constants.signals[signal];
            supervisor.abort(new StackError('Stopping...'));
        });
    }
    process.on('uncaughtException', error => supervisor.abort(error));

    try {
        exitCode = await Promise.race([main(supervisor), supervisor.aborted]);
    } catch (error) {
        console.error(error instanceof StackError ? error.message : error);
    }
    await supervisor.stop();
    // An interrupted Firestore call would otherwise keep retrying against the stopped emulator.
    process.exit(exitCode);
}
