const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const withStyles = require('../plugins/withStyles');

// NativeWind resolves its output from the working directory, and Metro from the project root.
// When the two differ, native bundles have no styles.
process.chdir(__dirname);

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];

module.exports = withStyles(config);
