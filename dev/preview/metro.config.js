const {mergeConfig} = require('@react-native/metro-config');
const phoneConfig = require('../../metro.config');

module.exports = mergeConfig(phoneConfig, {
    resolver: {
        platforms: ['web'],
        resolverMainFields: ['browser', 'module', 'main'],
        // Without "module", pdf-lib gets a build of tslib that only Node's ES module loader can evaluate.
        unstable_conditionNames: ['browser', 'module'],
        resolveRequest: (context, moduleName, platform) =>
            context.resolveRequest(
                {...context, preferNativePlatform: false},
                moduleName === 'react-native' ? 'react-native-web' : moduleName,
                platform,
            ),
    },
    serializer: {getModulesRunBeforeMainModule: () => [], getPolyfills: () => []},
    transformer: {
        assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
        // The browser builds of some libraries depend on their modules being evaluated in import order.
        getTransformOptions: async () => ({transform: {inlineRequires: false}}),
    },
});
