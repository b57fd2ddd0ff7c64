const os = require('node:os');
const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

config.watchFolders = ['assets', 'node_modules', 'src'].map((directoryName) =>
  path.join(__dirname, '..', directoryName),
);
// Metro's default on two cores is one worker.
config.maxWorkers = os.availableParallelism();

module.exports = config;
