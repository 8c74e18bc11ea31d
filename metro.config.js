const { getDefaultConfig } = require('expo/metro-config');

const withStyles = require('./plugins/withStyles');

module.exports = withStyles(getDefaultConfig(__dirname));
