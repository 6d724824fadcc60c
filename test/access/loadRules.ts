import {readFileSync} from 'node:fs';
import path from 'node:path';
import {initializeTestEnvironment} from '@firebase/rules-unit-testing';
import {host, ports} from '../../dev/ports';
import {rootDirectory} from '../../scripts/paths';

export const RULES_SOURCE = readFileSync(path.join(rootDirectory, 'firestore.rules'), 'utf8');

/** Replaces the rules of one emulator project. Rejects if they do not compile. */
export function loadRules(projectId: string, rules = RULES_SOURCE) {
    return initializeTestEnvironment({projectId, firestore: {host, port: ports.firestore, rules}});
}
