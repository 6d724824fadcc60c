import path from 'node:path';
import type {Dependencies} from '../functions/src/core/Dependencies';
import {buildDirectory} from '../scripts/paths';
import {getEmulatorConnection, getEmulatorFirestore} from './emulatorFirestore';
import {createDevServices} from './functions/createDevServices';

const geocoderIndexPath = path.join(buildDirectory, 'emulators', 'functions', 'geocoderIndex.json');

let dependencies: Dependencies | undefined;

/** The emulated functions' dependencies, for running server code in the calling process. */
export function getEmulatorDependencies(): Dependencies {
    dependencies ??= {...createDevServices(getEmulatorFirestore, geocoderIndexPath), ...getEmulatorConnection()};
    return dependencies;
}
