import path from 'node:path';
import {rootDirectory} from './paths';

export const MAX_BYTECODE_BYTES = 9_000_000;

const DEVELOPMENT_DIRECTORIES = ['dev', 'test', '__tests__', 'benchmarks'];

function isDevelopmentSource(relativePath: string): boolean {
    return DEVELOPMENT_DIRECTORIES.some(directory => relativePath.startsWith(directory + path.sep));
}

/** `sources` is the list in the bundle's source map. */
export function listBundleViolations(sources: string[], bytecodeBytes: number): string[] {
    const violations = sources
        .map(source => path.relative(rootDirectory, path.resolve(rootDirectory, source)))
        .filter(isDevelopmentSource)
        .map(source => `Development code is bundled: source=${source}`);
    if (bytecodeBytes > MAX_BYTECODE_BYTES) {
        violations.push(`Bytecode is too large: bytes=${bytecodeBytes} maxBytes=${MAX_BYTECODE_BYTES}`);
    }
    return violations;
}
