const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { escapeRegExp } = require('lodash');

const config = getDefaultConfig(__dirname);

// The server, its uploads and the build output are not app code.
const ignoredPaths = ['server', '.data', 'dist', 'dev/dist', 'screenshots'].map(
  (name) => new RegExp(`^${escapeRegExp(path.join(__dirname, name, path.sep))}`),
);
config.resolver.blockList = [...config.resolver.blockList, ...ignoredPaths];

module.exports = config;
