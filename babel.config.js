module.exports = {
    // Expo's modules need this preset. It also applies the worklets plugin that Reanimated requires.
    presets: ['babel-preset-expo'],
};
