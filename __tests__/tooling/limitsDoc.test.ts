import {readFileSync} from 'node:fs';
import path from 'node:path';
import {rootDirectory} from '../../scripts/paths';
import {LIMITS} from '../../src/entities/limits';

test('doc/limits.md states every limit with its value', () => {
    const page = readFileSync(path.join(rootDirectory, 'doc/limits.md'), 'utf8');

    const rows = [...page.matchAll(/^\| `(\w+)` +\| ([-\d,]+) /gm)];

    expect(Object.fromEntries(rows.map(([, name, value]) => [name, Number(value.replaceAll(',', ''))]))).toEqual(
        LIMITS,
    );
});
