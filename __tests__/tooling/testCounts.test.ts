import {countJestTests, countPlaywrightTests} from '../../dev/stack/testCounts';

test('counts a Jest file that fails to load as a failure', () => {
    const report = {numPassedTests: 4, numTotalTests: 4, numRuntimeErrorTestSuites: 1};

    expect(countJestTests(report)).toEqual({passedCount: 4, failedCount: 1});
});

test('counts a skipped Playwright test and a setup error as failures', () => {
    const report = {stats: {expected: 3, unexpected: 0, flaky: 0, skipped: 1}, errors: [{message: 'setup failed'}]};

    expect(countPlaywrightTests(report)).toEqual({passedCount: 3, failedCount: 2});
});
