// Not the root config: Unistyles resolves `root` from here, and silently skips every component outside it.
module.exports = (api) => {
    api.cache(true);
    return {
        presets: ['babel-preset-expo'],
        plugins: [['react-native-unistyles/plugin', { root: '../sources' }]],
    };
};
