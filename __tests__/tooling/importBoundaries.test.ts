import {Linter} from 'eslint';
import eslintConfig from '../../eslint.config';

function listViolatedRules(filePath, code) {
    return new Linter().verify(code, eslintConfig, filePath).map(message => message.ruleId);
}

test.each([
    ['src/services/example.ts', '../../dev/testLogins'],
    ['src/services/example.ts', '../../functions/src/createFunctions'],
    ['src/screens/Donor/Example.tsx', 'firebase/firestore'],
    ['src/screens/Donor/Example.tsx', 'react-native-maps'],
    ['src/screens/Donor/Example.tsx', '../../adapters/native/camera'],
    ['src/components/Example.tsx', 'react-native-web'],
    ['src/domain/example.ts', 'react'],
    ['src/domain/example.ts', '../services/example'],
    ['src/entities/Example.ts', 'firebase/firestore'],
    ['functions/src/example.ts', '../../test/builders'],
    ['functions/src/example.ts', '../../src/stores/example'],
    ['index.js', './dev/standIns/example'],
])('%s must not import %s', (filePath, specifier) => {
    expect(listViolatedRules(filePath, `import '${specifier}';`)).toEqual(['no-restricted-imports']);
});

test.each([
    ['src/services/example.ts', 'firebase/firestore'],
    ['src/adapters/native/map.tsx', 'react-native-maps'],
    ['src/domain/example.ts', '../entities/Donation'],
    ['functions/src/example.ts', 'firebase-admin/firestore'],
    ['functions/src/example.ts', '../../src/domain/example'],
    ['dev/example.ts', '../src/services/example'],
])('%s may import %s', (filePath, specifier) => {
    expect(listViolatedRules(filePath, `import '${specifier}';`)).toEqual([]);
});

test.each(['#fff', '#1B5E20', 'rgba(0, 0, 0, 0.5)', 'white'])('allows the color %s only in src/styles', color => {
    const code = `export const style = {backgroundColor: '${color}'};`;

    expect(listViolatedRules('src/components/Example.tsx', code)).toEqual(['no-restricted-syntax']);
    expect(listViolatedRules('src/styles/example.ts', code)).toEqual([]);
});

test('rejects a check for the web platform in the app', () => {
    const code = "export const isPreview = Platform.OS === 'web';";

    expect(listViolatedRules('src/utils/example.ts', code)).toEqual(['no-restricted-syntax']);
});
