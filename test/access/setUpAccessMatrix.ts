import type {Firestore} from 'firebase/firestore/lite';
import type {TestServer} from '../server/setUpTestServer';
import {CALLER_NAMES, type CallerName} from './callers';
import {restoreDatabase} from './databaseSnapshot';
import {isAllowed, setUpRulesClients} from './setUpRulesClients';
import {setUpScenario, type Scenario} from './setUpScenario';

/** One row of the access matrix: a request, and exactly the callers for whom the rules allow it. */
export interface AccessCase {
    name: string;
    collectionId: string;
    allowedCallers: CallerName[];
    isWrite?: boolean;
    sendRequest(client: Firestore, scenario: Scenario): Promise<unknown>;
}

/** Call it at the top level of a test file. */
export function setUpAccessMatrix(server: TestServer) {
    const scenario = setUpScenario(server);
    const getClient = setUpRulesClients(server.projectId);

    /** Sends the request as every caller, and undoes an allowed write. */
    async function listAllowedCallers({sendRequest, isWrite}: AccessCase): Promise<Set<CallerName>> {
        const results = await Promise.all(
            CALLER_NAMES.map(name => isAllowed(sendRequest(getClient(scenario.callers[name].id), scenario))),
        );
        if (isWrite && results.includes(true)) {
            await restoreDatabase(server.firestore, scenario.snapshot);
        }
        return new Set(CALLER_NAMES.filter((_name, index) => results[index]));
    }

    return {scenario, getClient, listAllowedCallers};
}
