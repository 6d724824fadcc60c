import {existsSync, readdirSync, readFileSync, rmSync} from 'node:fs';
import path from 'node:path';
import {dependencies} from '../package.json';
import {buildDirectory, rootDirectory} from './paths';
import {runPackageBinary} from './runPackageBinary';

type Platform = 'android' | 'ios';

function getPackagePath(packageName: string, ...segments: string[]): string {
    return path.join(rootDirectory, 'node_modules', packageName, ...segments);
}

function runAutolinking(command: string, platform: string) {
    return JSON.parse(runPackageBinary('expo-modules-autolinking', [command, '--json', `--platform=${platform}`]));
}

/** Runs the commands that settings.gradle and the Podfile run. */
function listLinkedPackages(platform: Platform): string[] {
    const reactNativePackages = Object.keys(runAutolinking('react-native-config', platform).dependencies);
    const expoModules: {packageName: string}[] = runAutolinking(
        'resolve',
        platform === 'ios' ? 'apple' : platform,
    ).modules;
    return [...reactNativePackages, ...expoModules.map(({packageName}) => packageName)];
}

function listUnlinkedPackages(platform: Platform, linkedPackages: string[]): string[] {
    return Object.keys(dependencies).filter(
        packageName => existsSync(getPackagePath(packageName, platform)) && !linkedPackages.includes(packageName),
    );
}

/** Codegen throws when it cannot parse a library's native specification. Returns the number of generated files. */
function runCodegen(platform: Platform): number {
    const outputDirectory = path.join(buildDirectory, 'codegen', platform);
    rmSync(outputDirectory, {recursive: true, force: true});
    runPackageBinary('react-native', ['codegen', `--platform=${platform}`, `--outputPath=${outputDirectory}`]);
    return readdirSync(outputDirectory, {recursive: true, withFileTypes: true}).filter(entry => entry.isFile()).length;
}

/** iOS silently substitutes the system font for one that is missing from either file. */
function listUnregisteredFonts(): string[] {
    const projectFiles = ['ios/Gleanway/Info.plist', 'ios/Gleanway.xcodeproj/project.pbxproj'].map(filePath =>
        readFileSync(path.join(rootDirectory, filePath), 'utf8'),
    );
    return readdirSync(path.join(rootDirectory, 'assets/fonts')).filter(
        fileName => fileName.endsWith('.ttf') && !projectFiles.every(content => content.includes(fileName)),
    );
}

function checkPlatform(platform: Platform): string[] {
    const linkedPackages = listLinkedPackages(platform);
    console.log(
        `${platform}: ${linkedPackages.length} packages autolinked, ${runCodegen(platform)} files from codegen`,
    );
    return listUnlinkedPackages(platform, linkedPackages).map(
        packageName => `Native code is not autolinked: platform=${platform} package=${packageName}`,
    );
}

const violations = [
    ...checkPlatform('android'),
    ...checkPlatform('ios'),
    ...listUnregisteredFonts().map(fileName => `Font is not registered in the iOS project: fileName=${fileName}`),
];
for (const violation of violations) {
    console.error(violation);
    process.exitCode = 1;
}
