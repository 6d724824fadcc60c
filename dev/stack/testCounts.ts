export interface TestCounts {
    passedCount: number;
    failedCount: number;
}

export interface JestReport {
    numPassedTests: number;
    numTotalTests: number;
    numRuntimeErrorTestSuites: number;
}

export interface PlaywrightReport {
    stats: {expected: number; unexpected: number; flaky: number; skipped: number};
    errors: unknown[];
}

/** A skipped test and a test file that fails to load each count as one failure. */
export function countJestTests(report: JestReport): TestCounts {
    return {
        passedCount: report.numPassedTests,
        failedCount: report.numTotalTests - report.numPassedTests + report.numRuntimeErrorTestSuites,
    };
}

/** A skipped test and an error outside any test each count as one failure. */
export function countPlaywrightTests({stats, errors}: PlaywrightReport): TestCounts {
    return {passedCount: stats.expected, failedCount: stats.unexpected + stats.flaky + stats.skipped + errors.length};
}
