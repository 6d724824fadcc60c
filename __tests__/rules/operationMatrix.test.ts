import {operationSchemas} from '../../src/entities/operations/operations';
import {CALLER_NAMES, type CallerName} from '../../test/access/callers';
import {listChangedPaths, restoreDatabase} from '../../test/access/databaseSnapshot';
import {operationCases, type OperationCase} from '../../test/access/operationCases';
import {setUpScenario} from '../../test/access/setUpScenario';
import {setUpTestServer} from '../../test/server/setUpTestServer';

const server = setUpTestServer();
const scenario = setUpScenario(server);

/** Resolves to `allowed` or to the refusal's code. */
function callOperation(callerName: CallerName, {operation, buildInput}: OperationCase): Promise<string> {
    return scenario.callers[callerName].call(operation, buildInput(scenario)).then(
        () => 'allowed',
        error => error.details.code,
    );
}

test('has a row for every operation', () => {
    expect(new Set(operationCases.map(({operation}) => operation))).toEqual(new Set(Object.keys(operationSchemas)));
});

describe.each(operationCases.map(operationCase => [operationCase.name, operationCase] as const))(
    '%s',
    (_name, operationCase) => {
        const {allowedCallers, refusalCodes} = operationCase;
        const refusedCallers = CALLER_NAMES.filter(name => !allowedCallers.includes(name));

        if (refusedCallers.length > 0) {
            test('refuses every other caller and changes nothing', async () => {
                const expectedCodes = refusedCallers.map(name => [
                    name,
                    refusalCodes[name] ?? (name === 'signedOut' ? 'unauthenticated' : 'forbidden'),
                ]);

                const codes = await Promise.all(
                    refusedCallers.map(async name => [name, await callOperation(name, operationCase)]),
                );

                expect(codes).toEqual(expectedCodes);
                expect(await listChangedPaths(server.firestore, scenario.snapshot)).toEqual([]);
            });
        }

        for (const callerName of allowedCallers) {
            test(`is allowed for ${callerName}`, async () => {
                const outcome = await callOperation(callerName, operationCase);

                await restoreDatabase(server.firestore, scenario.snapshot);
                expect(outcome).toBe('allowed');
            });
        }
    },
);
