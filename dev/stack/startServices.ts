import {emulatorEnvironment} from '../emulatorEnvironment';
import {ports} from '../ports';
import {runJobs} from '../runJobs';
import {seedCity} from '../seed/seedCity';
import {checkPortsAreFree} from './checkPortsAreFree';
import {checkPrerequisites} from './checkPrerequisites';
import {repeatJob} from './repeatJob';
import {startEmulators} from './startEmulators';
import {startPhoneMetro, startPreviewMetro} from './startMetro';
import type {Supervisor} from './Supervisor';

const JOB_INTERVAL_MS = 60_000;

/** Starts the emulators with seed data and scheduled jobs, the preview and, on request, Metro for a phone. */
export async function startServices(supervisor: Supervisor, {shouldServePhone = false} = {}): Promise<void> {
    const {metro: _metroPort, ...portsWithoutMetro} = ports;
    checkPrerequisites();
    await checkPortsAreFree(shouldServePhone ? ports : portsWithoutMetro);
    Object.assign(process.env, emulatorEnvironment);

    console.log('Starting the emulators and compiling the preview. Logs are in build/logs/.');
    await Promise.all([
        startBackend(supervisor),
        startPreviewMetro(supervisor),
        shouldServePhone && startPhoneMetro(supervisor),
    ]);
}

async function startBackend(supervisor: Supervisor): Promise<void> {
    await startEmulators(supervisor);
    await seedCity();
    // The emulator never fires onSchedule.
    supervisor.addCleanup(repeatJob(runJobs, JOB_INTERVAL_MS));
}
