import {writeFileSync} from 'node:fs';
import path from 'node:path';
import productionConfig from '../../firebase.json';
import {watchFunctionsPackage} from '../../scripts/functionsPackage';
import {buildDirectory, rootDirectory} from '../../scripts/paths';
import {projectId} from '../emulatorEnvironment';
import {host, ports} from '../ports';
import {logDirectory, type Supervisor} from './Supervisor';

const emulatorDirectory = path.join(buildDirectory, 'emulators');

const emulatorConfig = {
    firestore: {rules: path.join(rootDirectory, productionConfig.firestore.rules)},
    functions: {source: 'functions', runtime: productionConfig.functions.runtime},
    emulators: {
        auth: {host, port: ports.auth},
        firestore: {host, port: ports.firestore},
        functions: {host, port: ports.functions},
        ui: {enabled: false},
        // Each test file isolates its data under its own project id.
        singleProjectMode: false,
    },
};

// The CLI's fatal errors, its warnings about rules or crashed functions, and function output above the INFO level.
const errorPattern =
    /^Error|^⬢ {2}(functions|firestore):|^⚠ {2}(functions|firestore):.*(error|failed|killed)|^> (?!.*"severity":"(DEBUG|INFO)")/i;

/** Starts Auth, Firestore and Functions. The functions come from `entryPoint` and reload on each source change. */
export async function startEmulators(supervisor: Supervisor, entryPoint = 'dev/functions/index.ts'): Promise<void> {
    const outputDirectory = path.join(emulatorDirectory, emulatorConfig.functions.source);
    supervisor.addCleanup(await watchFunctionsPackage({entryPoint, outputDirectory}));

    const configPath = path.join(emulatorDirectory, 'firebase.json');
    writeFileSync(configPath, JSON.stringify(emulatorConfig, null, 4));
    await supervisor.startService({
        name: 'emulators',
        command: 'firebase',
        args: ['emulators:start', '--only', 'auth,firestore,functions', '--project', projectId, '--config', configPath],
        // The CLI writes its debug logs to the working directory.
        cwd: logDirectory,
        // Loading the bundle can exceed the default of 10 seconds while Metro compiles.
        env: {FUNCTIONS_DISCOVERY_TIMEOUT: '120', METADATA_SERVER_DETECTION: 'none'},
        readyPattern: /All emulators ready/,
        errorPattern,
    });
}
