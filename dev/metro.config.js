const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

config.watchFolders = ['assets', 'node_modules', 'src'].map((directoryName) =>
  path.join(__dirname, '..', directoryName),
);

module.exports = config;
