import {rmSync} from 'node:fs';
import path from 'node:path';
import {buildFunctionsPackage} from './functionsPackage';
import {buildDirectory} from './paths';

const outputDirectory = path.join(buildDirectory, 'functions');

async function buildProductionFunctions(): Promise<void> {
    const inputs = await buildFunctionsPackage({entryPoint: 'functions/src/index.ts', outputDirectory});
    const developmentInputs = inputs.filter(input => /^(dev|test|__tests__)\//.test(input));
    if (developmentInputs.length > 0) {
        rmSync(path.join(outputDirectory, 'index.js'));
        throw new Error(`The production functions import development code: ${developmentInputs.join(', ')}`);
    }
    console.log(`Built ${path.relative(process.cwd(), outputDirectory)} from ${inputs.length} modules.`);
}

buildProductionFunctions().catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
});
