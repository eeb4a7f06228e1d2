const { dirname } = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// dev/ is a second project root. The app's source and node_modules are in its parent.
config.watchFolders = [dirname(__dirname)];

module.exports = config;
