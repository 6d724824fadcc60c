import type {FirebaseOptions} from 'firebase/app';

export interface EmulatorConfig {
    host: string;
    authPort: number;
    firestorePort: number;
    functionsPort: number;
}

export interface AppConfig {
    firebase: FirebaseOptions;
    functionsRegion: string;
    /** When set, the app connects to the Firebase emulators instead of the hosted project. */
    emulator?: EmulatorConfig;
}
