import path from 'node:path';

export const rootDirectory = path.resolve(__dirname, '..');
export const buildDirectory = path.join(rootDirectory, 'build');
