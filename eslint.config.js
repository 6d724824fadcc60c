const js = require('@eslint/js');
const reactHooks = require('eslint-plugin-react-hooks');
const {defineConfig, globalIgnores} = require('eslint/config');
const globals = require('globals');
const typescript = require('typescript-eslint');

const developmentImports = {
    regex: '^(\\.{1,2}/)+(dev|test|__tests__|benchmarks|scripts)(/|$)',
    message: 'Production code must not import development or test code.',
};
const serverImports = {
    regex: '^((\\.{1,2}/)+functions/|firebase-admin|firebase-functions|node:)',
    message: 'The app must not import server code. Shared types and rules belong in src/entities and src/domain.',
};
const browserImports = {
    regex: '^(react-dom|react-native-web)(/|$)',
    message: 'Browser code belongs in dev/.',
};
const firebaseImports = {
    regex: '^@?firebase(/|$)',
    message: 'Access Firebase through src/services.',
};
const reactImports = {
    regex: '^(@?react|expo|zustand)',
    message: 'Code that runs in Cloud Functions must not import React or a device library.',
};
const appLayerImports = {
    regex: '^(\\.\\./)+(src/)?(adapters|components|hooks|navigation|screens|services|stores|styles)(/|$)',
    message: 'Code that runs in Cloud Functions must not import an app layer.',
};
const nativeImports = {
    regex: [
        '/adapters/native(/|$)',
        '^@notifee/',
        '^@react-native-community/datetimepicker',
        '^expo-(file-system|sharing)',
        '^react-native-(config|geolocation-service|maps|navigation|vision-camera)',
    ].join('|'),
    allowTypeImports: true,
    message: 'Use the interface in src/adapters. Only src/adapters/native may import this module.',
};

const webPlatformCheck = {
    selector: "BinaryExpression[left.object.name='Platform'][right.value='web']",
    message: 'Put behavior that differs in the preview behind an adapter.',
};
const colorLiteral = {
    selector: [
        'Literal[value=/^(#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$|(rgb|hsl)a?\\()/i]',
        'TemplateElement[value.raw=/^(rgb|hsl)a?\\(/i]',
        'Property[key.name=/color$/i] > Literal[value=/^(black|white|gray|grey|red|green|blue)$/]',
    ].join(', '),
    message: 'Use a theme color from src/styles.',
};
const disabledTest = {
    selector: 'MemberExpression[object.name=/^(describe|it|test)$/][property.name=/^(only|skip|todo|fixme)$/]',
    message: 'Every test must run.',
};

const appImportRestrictions = [developmentImports, serverImports, browserImports];

// A later config object replaces a rule's options, so each one lists all patterns that apply to its files.
function restrictImports(files, patterns) {
    return {files, rules: {'no-restricted-imports': ['error', {patterns}]}};
}

module.exports = defineConfig(
    globalIgnores(['android/', 'build/', 'coverage/', 'ios/', 'vendor/']),
    js.configs.recommended,
    {
        files: ['**/*.{ts,tsx}'],
        extends: [typescript.configs.recommended],
        rules: {
            '@typescript-eslint/no-unused-vars': ['error', {argsIgnorePattern: '^_', ignoreRestSiblings: true}],
            // Metro loads assets and lazily registered screens through require().
            '@typescript-eslint/no-require-imports': ['error', {allow: ['^\\.']}],
        },
    },
    {files: ['**/*.{js,mjs,cjs}'], languageOptions: {globals: {...globals.node, __DEV__: 'readonly'}}},
    {rules: {curly: 'error', eqeqeq: ['error', 'always', {null: 'ignore'}]}},
    {
        files: ['{src,dev}/**/*.{ts,tsx}'],
        plugins: {'react-hooks': reactHooks},
        rules: {'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error'},
    },

    restrictImports(['src/**'], [...appImportRestrictions, nativeImports]),
    restrictImports(['index.js', 'src/adapters/native/**'], appImportRestrictions),
    restrictImports(
        ['src/{components,hooks,navigation,screens,styles}/**'],
        [...appImportRestrictions, nativeImports, firebaseImports],
    ),
    restrictImports(
        ['src/{domain,entities}/**'],
        [...appImportRestrictions, firebaseImports, reactImports, appLayerImports],
    ),
    restrictImports(['functions/**'], [developmentImports, firebaseImports, reactImports, appLayerImports]),

    {
        files: ['src/**'],
        rules: {
            'no-restricted-globals': ['error', 'document', 'localStorage', 'navigator', 'window'],
            'no-restricted-syntax': ['error', webPlatformCheck, colorLiteral],
        },
    },
    {files: ['src/styles/**'], rules: {'no-restricted-syntax': ['error', webPlatformCheck]}},
    {
        files: ['{__tests__,test}/**'],
        languageOptions: {globals: globals.jest},
        rules: {
            'no-restricted-syntax': ['error', disabledTest],
            // A jest.mock() factory is hoisted above the imports, so it has to call require().
            '@typescript-eslint/no-require-imports': 'off',
        },
    },
);
