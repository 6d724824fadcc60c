import {existsSync, mkdirSync, readFileSync, rmSync} from 'node:fs';
import path from 'node:path';
import {buildDirectory} from '../scripts/paths';
import {findChromium} from './stack/findChromium';
import {startServices} from './stack/startServices';
import type {Command, Supervisor} from './stack/Supervisor';
import {countJestTests, countPlaywrightTests, type TestCounts} from './stack/testCounts';
import {withSupervisor} from './stack/withSupervisor';

interface TestRunner<Report> extends Command {
    reportPath: string;
    countTests: (report: Report) => TestCounts;
}

const reportDirectory = path.join(buildDirectory, 'test-reports');
const jestReportPath = path.join(reportDirectory, 'jest.json');
const playwrightReportPath = path.join(reportDirectory, 'playwright.json');

const jestRunner = {
    command: 'node_modules/.bin/jest',
    args: ['--maxWorkers=2', '--json', `--outputFile=${jestReportPath}`],
    reportPath: jestReportPath,
    countTests: countJestTests,
};

const playwrightRunner = {
    command: 'node_modules/.bin/playwright',
    args: ['test', '--reporter=list,json'],
    env: {PLAYWRIGHT_JSON_OUTPUT_FILE: playwrightReportPath},
    reportPath: playwrightReportPath,
    countTests: countPlaywrightTests,
};

async function runTests<Report>(supervisor: Supervisor, runner: TestRunner<Report>): Promise<TestCounts> {
    rmSync(runner.reportPath, {force: true});
    const isSuccess = await supervisor.runCommand(runner);
    if (!existsSync(runner.reportPath)) {
        return {passedCount: 0, failedCount: 1};
    }
    const {passedCount, failedCount} = runner.countTests(JSON.parse(readFileSync(runner.reportPath, 'utf8')));
    // A runner can fail without a failed test, for example when it finds no test.
    return {passedCount, failedCount: Math.max(failedCount, isSuccess ? 0 : 1)};
}

void withSupervisor(async supervisor => {
    // Reports a missing browser now rather than after the Jest run.
    findChromium();
    mkdirSync(reportDirectory, {recursive: true});
    await startServices(supervisor);

    const jestCounts = await runTests(supervisor, jestRunner);
    const playwrightCounts = await runTests(supervisor, playwrightRunner);

    const failedCount = jestCounts.failedCount + playwrightCounts.failedCount;
    console.log(`\n${jestCounts.passedCount + playwrightCounts.passedCount} passed, ${failedCount} failed`);
    return failedCount === 0 ? 0 : 1;
});
