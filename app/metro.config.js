const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

// `core` and the hoisted node_modules are one level up.
module.exports = mergeConfig(getDefaultConfig(__dirname), {watchFolders: [path.dirname(__dirname)]});
