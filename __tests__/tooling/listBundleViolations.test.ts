import path from 'node:path';

import {listBundleViolations, MAX_BYTECODE_BYTES} from '../../scripts/listBundleViolations';
import {rootDirectory} from '../../scripts/paths';

test.each(['dev/standIns/createDeviceStandIns.ts', 'test/fakeAdapters.tsx'])('reports %s', source => {
    expect(listBundleViolations([path.join(rootDirectory, source)], 0)).toEqual([expect.stringContaining(source)]);
});

test('accepts a dev directory inside a library', () => {
    expect(listBundleViolations([path.join(rootDirectory, 'node_modules/library/dev/index.js')], 0)).toEqual([]);
});

test('accepts bytecode at the limit', () => {
    expect(listBundleViolations([], MAX_BYTECODE_BYTES)).toEqual([]);
});

test('reports bytecode over the limit', () => {
    expect(listBundleViolations([], MAX_BYTECODE_BYTES + 1)).toEqual([expect.stringContaining('too large')]);
});
