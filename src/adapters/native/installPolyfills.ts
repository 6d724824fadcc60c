// Importing expo installs TextDecoder, URL, structuredClone and fetch. Firebase reads them while its modules load.
import 'expo';

import {getRandomValues, randomUUID} from 'expo-crypto';
import {config as configureZod} from 'zod';

// Hermes has no Web Crypto. Without it, Firestore would derive document ids from Math.random.
Object.assign(globalThis, {crypto: {getRandomValues, randomUUID}});

// zod would compile each object schema with `new Function`, which on Hermes runs the compiler on the device.
configureZod({jitless: true});
