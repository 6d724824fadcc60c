import {spawnSync} from 'node:child_process';
import {findExecutable} from './findExecutable';
import {StackError} from './StackError';

export function checkPrerequisites(): void {
    // macOS ships a `java` launcher even without a runtime, so finding the file on PATH proves nothing.
    if (spawnSync('java', ['-version']).status !== 0) {
        throw new StackError('Java was not found. The Firestore emulator needs Java 17 or later on PATH.');
    }
    if (!findExecutable('firebase')) {
        throw new StackError('The Firebase CLI was not found. Install it with: npm install -g firebase-tools@14');
    }
}
