import {isDeepStrictEqual} from 'node:util';
import {documentCases} from '../../test/access/documentCases';
import {listRuleConditions, replaceCondition} from '../../test/access/listRuleConditions';
import {loadRules, RULES_SOURCE} from '../../test/access/loadRules';
import {ownerWriteCases} from '../../test/access/ownerWriteCases';
import {setUpAccessMatrix, type AccessCase} from '../../test/access/setUpAccessMatrix';
import {setUpTestServer} from '../../test/server/setUpTestServer';

const server = setUpTestServer();
const {listAllowedCallers} = setUpAccessMatrix(server);

const accessCases = [...documentCases, ...ownerWriteCases];

async function findFailingCase(candidates: AccessCase[]): Promise<string | null> {
    for (const accessCase of candidates) {
        if (!isDeepStrictEqual(await listAllowedCallers(accessCase), new Set(accessCase.allowedCallers))) {
            return accessCase.name;
        }
    }
    return null;
}

test('no row of the access matrix fails with the unchanged rules', async () => {
    await loadRules(server.projectId);

    expect(await findFailingCase(accessCases)).toBeNull();
});

// True loosens the rules. False tightens them, and so finds an alternative that nobody needs.
describe.each([true, false])('a row of the access matrix fails when %s replaces', value => {
    const conditions = listRuleConditions(RULES_SOURCE);

    test.each(conditions.map(condition => [condition.lineNumber, condition.text.split('\n')[0], condition] as const))(
        'line %d: %s',
        async (_lineNumber, _text, condition) => {
            await loadRules(server.projectId, replaceCondition(RULES_SOURCE, condition, value));
            const candidates = accessCases.filter(({collectionId}) => condition.collectionIds.includes(collectionId));

            expect(await findFailingCase(candidates)).not.toBeNull();
        },
    );
});

describe('listRuleConditions', () => {
    const source = `
        // Comments are skipped, even if they hold a && b;
        function canRead(data) { return data.a ? isB() : (data.c == 1 || isD(data.d)) && data.e; }
        match /items/{id} { allow get: if canRead(resource.data); }`;

    test('lists every operand without its grouping parentheses', () => {
        const texts = listRuleConditions(source).map(({text}) => text);

        expect(texts).toEqual(['data.a', 'isB()', 'data.c == 1', 'isD(data.d)', 'data.e', 'canRead(resource.data)']);
    });

    test('locates an operand for its replacement', () => {
        const mutatedSource = replaceCondition(source, listRuleConditions(source)[3], true);

        expect(mutatedSource).toContain('(data.c == 1 || true) && data.e');
    });
});
