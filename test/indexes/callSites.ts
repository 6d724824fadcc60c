import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {rootDirectory} from '../../scripts/paths';

export const APP_DIRECTORY = path.join(rootDirectory, 'src');
export const SERVER_DIRECTORY = path.join(rootDirectory, 'functions/src');

/** Every line under `directory` that calls `where` or `orderBy`, as `<absolute path>:<line>`. */
export function listQueryCallSites(directory: string): string[] {
    return readdirSync(directory, {recursive: true, encoding: 'utf8'})
        .filter(relativePath => /\.tsx?$/.test(relativePath))
        .map(relativePath => path.join(directory, relativePath))
        .flatMap(filePath =>
            readFileSync(filePath, 'utf8')
                .split('\n')
                .flatMap((line, index) => (/\b(where|orderBy)\(/.test(line) ? [`${filePath}:${index + 1}`] : [])),
        );
}

/** The innermost line of the current stack that is under `directory`, in the format of `listQueryCallSites`. */
export function getCallSite(directory: string): string {
    const stack = new Error().stack ?? '';
    return stack.slice(stack.indexOf(directory)).match(/^.+?:\d+/)?.[0] ?? '';
}
