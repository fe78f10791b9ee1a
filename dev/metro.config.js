const { getDefaultConfig } = require('expo/metro-config');

const rootConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);

// The app's source is in the repository root, outside this workspace.
config.watchFolders = [rootConfig.projectRoot];
config.transformer.getTransformOptions = rootConfig.transformer.getTransformOptions;

module.exports = config;
