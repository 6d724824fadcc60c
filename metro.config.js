const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const defaultConfig = getDefaultConfig(__dirname);
const buildDirectoryPattern = path.join(__dirname, 'build', path.sep).replace(/[^\w/]/g, '\\$&');

// The default configuration inlines requires, which the screen registries rely on to load each screen lazily.
module.exports = mergeConfig(defaultConfig, {
    transformer: {babelTransformerPath: require.resolve('react-native-svg-transformer/react-native')},
    resolver: {
        assetExts: defaultConfig.resolver.assetExts.filter(extension => extension !== 'svg'),
        sourceExts: [...defaultConfig.resolver.sourceExts, 'svg'],
        blockList: [defaultConfig.resolver.blockList, new RegExp(`^${buildDirectoryPattern}`)].flat(),
    },
    serializer: {
        // Expo replaces the global fetch with one that needs ReadableStream, which Hermes does not provide.
        getPolyfills: options => [
            ...defaultConfig.serializer.getPolyfills(options),
            require.resolve('expo/virtual/streams.js'),
        ],
    },
});
