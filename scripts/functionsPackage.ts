import {existsSync, mkdirSync, statSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import * as esbuild from 'esbuild';
import rootPackage from '../package.json';
import {buildGeocoderIndex} from './buildGeocoderIndex';
import {rootDirectory} from './paths';

export interface FunctionsPackage {
    /** Relative to the repository root. */
    entryPoint: string;
    outputDirectory: string;
}

// Cloud Functions installs these from the generated package.json. Everything else is bundled.
const externalDependencies = {
    'firebase-admin': rootPackage.devDependencies['firebase-admin'],
    'firebase-functions': rootPackage.devDependencies['firebase-functions'],
};

/** Builds a package that Firebase can deploy, and returns the bundled files relative to the repository root. */
export async function buildFunctionsPackage(functionsPackage: FunctionsPackage): Promise<string[]> {
    await writeSupportFiles(functionsPackage.outputDirectory);
    const {metafile} = await esbuild.build({...createBuildOptions(functionsPackage), metafile: true});
    return Object.keys(metafile.inputs);
}

/** Builds the package and rebuilds its bundle on each source change, until the returned function is called. */
export async function watchFunctionsPackage(functionsPackage: FunctionsPackage): Promise<() => Promise<void>> {
    await buildFunctionsPackage(functionsPackage);
    const context = await esbuild.context(createBuildOptions(functionsPackage));
    await context.watch();
    return () => context.dispose();
}

function createBuildOptions({entryPoint, outputDirectory}: FunctionsPackage): esbuild.BuildOptions {
    return {
        absWorkingDir: rootDirectory,
        entryPoints: [entryPoint],
        outfile: path.join(outputDirectory, 'index.js'),
        bundle: true,
        external: Object.keys(externalDependencies),
        platform: 'node',
        // Production runs Node 22, but the emulator runs the developer's Node.
        target: 'node20',
        sourcemap: true,
    };
}

async function writeSupportFiles(outputDirectory: string): Promise<void> {
    const manifest = {
        name: `${rootPackage.name}-functions`,
        version: rootPackage.version,
        private: true,
        main: 'index.js',
        dependencies: externalDependencies,
    };
    mkdirSync(outputDirectory, {recursive: true});
    writeFileSync(path.join(outputDirectory, 'package.json'), JSON.stringify(manifest, null, 4));

    const indexPath = path.join(outputDirectory, 'geocoderIndex.json');
    if (!(await isGeocoderIndexCurrent(indexPath))) {
        await buildGeocoderIndex(indexPath);
    }
}

/** The index depends on its builder's source files and on the data packages that the lockfile pins. */
async function isGeocoderIndexCurrent(indexPath: string): Promise<boolean> {
    if (!existsSync(indexPath)) {
        return false;
    }
    const {metafile} = await esbuild.build({
        absWorkingDir: rootDirectory,
        entryPoints: ['scripts/buildGeocoderIndex.ts'],
        bundle: true,
        packages: 'external',
        platform: 'node',
        metafile: true,
        write: false,
    });
    const indexModifiedAt = statSync(indexPath).mtimeMs;
    return [...Object.keys(metafile.inputs), 'package-lock.json'].every(
        input => statSync(path.join(rootDirectory, input)).mtimeMs < indexModifiedAt,
    );
}
