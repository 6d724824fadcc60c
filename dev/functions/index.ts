import path from 'node:path';
import {getFirestore} from 'firebase-admin/firestore';
import {createFunctions} from '../../functions/src/createFunctions';
import {createDevServices} from './createDevServices';

// The build writes the geocoder index beside the bundle. dev/runJobs.ts replaces the scheduled function.
export const {api, onBroadcastCreated, onUserDeleted} = createFunctions(
    createDevServices(getFirestore, path.join(__dirname, 'geocoderIndex.json')),
);
