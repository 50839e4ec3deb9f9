module.exports = {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
        // zod ships `export * as`, which the preset leaves alone.
        '@babel/plugin-transform-export-namespace-from',
        // keyboard-controller's handlers are worklets. This plugin must come last.
        'react-native-worklets/plugin',
    ],
};
