import {accessSync, constants} from 'node:fs';
import path from 'node:path';

export function findExecutable(name: string): string | undefined {
    const searchPath: string = process.env.PATH ?? '';
    return searchPath
        .split(path.delimiter)
        .map(directory => path.join(directory, name))
        .find(isExecutable);
}

function isExecutable(filePath: string): boolean {
    try {
        accessSync(filePath, constants.X_OK);
        return true;
    } catch {
        return false;
    }
}
