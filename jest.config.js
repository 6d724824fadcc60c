// These packages publish ES modules, JSX or Flow, which Babel has to compile for Jest.
const untranspiledPackages = ['@?react-native', '@?expo', '@notifee', '@?firebase'];

function matchTests(...directories) {
    return directories.map(directory => `<rootDir>/__tests__/${directory}/**/*.test.{ts,tsx}`);
}

const sharedOptions = {modulePathIgnorePatterns: ['<rootDir>/build/']};

const nodeOptions = {
    ...sharedOptions,
    testEnvironment: 'node',
    // Server and domain code is compiled for Node, without the phone's Babel preset.
    transform: {
        '\\.tsx?$': [
            'babel-jest',
            {
                configFile: false,
                presets: ['@babel/preset-typescript'],
                plugins: ['@babel/plugin-transform-export-namespace-from', '@babel/plugin-transform-modules-commonjs'],
            },
        ],
    },
};

module.exports = {
    // Contended transactions wait for seconds in the Firestore emulator.
    testTimeout: 60_000,
    projects: [
        {...nodeOptions, displayName: 'domain', testMatch: matchTests('domain', 'tooling')},
        {
            ...sharedOptions,
            displayName: 'app',
            preset: '@react-native/jest-preset',
            testMatch: matchTests('adapters', 'components', 'screens'),
            transform: {
                '\\.(js|jsx|mjs|ts|tsx)$': 'babel-jest',
                '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
            },
            transformIgnorePatterns: [`node_modules/(?!(${untranspiledPackages.join('|')}))`],
            moduleNameMapper: {
                '\\.svg$': '<rootDir>/test/setup/SvgMock.ts',
                // Metro resolves the package's source, whose worklets are compiled by the installed Babel plugin.
                '^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src/index.tsx',
            },
            setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/setup/mockNativeModules.ts'],
        },
        {
            ...nodeOptions,
            displayName: 'emulator',
            testMatch: matchTests('functions', 'rules', 'services'),
            setupFiles: ['<rootDir>/test/setup/setEmulatorEnvironment.ts'],
        },
    ],
};
