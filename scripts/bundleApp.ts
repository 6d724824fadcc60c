import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, rmSync, statSync} from 'node:fs';
import path from 'node:path';
import {listBundleViolations, MAX_BYTECODE_BYTES} from './listBundleViolations';
import {buildDirectory, rootDirectory} from './paths';
import {runPackageBinary} from './runPackageBinary';

const hermescPath = path.join(
    rootDirectory,
    'node_modules/hermes-compiler/hermesc',
    process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
    'hermesc',
);

function formatMegabytes(bytes: number): string {
    return `${(bytes / 1_000_000).toFixed(2)} MB`;
}

/** The Metro and hermesc options are those of React Native's Gradle release build. */
function bundlePlatform(platform: 'android' | 'ios'): string[] {
    const outputDirectory = path.join(buildDirectory, 'bundle', platform);
    const bundlePath = path.join(outputDirectory, 'index.js');
    const sourceMapPath = `${bundlePath}.map`;
    const bytecodePath = path.join(outputDirectory, 'index.hbc');
    rmSync(outputDirectory, {recursive: true, force: true});
    mkdirSync(outputDirectory, {recursive: true});

    runPackageBinary('react-native', [
        'bundle',
        `--platform=${platform}`,
        '--entry-file=index.js',
        '--dev=false',
        '--minify=false',
        `--bundle-output=${bundlePath}`,
        `--sourcemap-output=${sourceMapPath}`,
        `--assets-dest=${outputDirectory}`,
    ]);
    execFileSync(hermescPath, ['-w', '-O', '-emit-binary', '-output-source-map', '-out', bytecodePath, bundlePath]);

    const {sources}: {sources: string[]} = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
    const bytecodeBytes = statSync(bytecodePath).size;
    console.log(
        `${platform}: ${sources.length} modules, ${formatMegabytes(statSync(bundlePath).size)} of JavaScript, ` +
            `${formatMegabytes(bytecodeBytes)} of bytecode (limit ${formatMegabytes(MAX_BYTECODE_BYTES)})`,
    );
    return listBundleViolations(sources, bytecodeBytes).map(violation => `${platform}: ${violation}`);
}

for (const violation of [...bundlePlatform('android'), ...bundlePlatform('ios')]) {
    console.error(violation);
    process.exitCode = 1;
}
