const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const path = require('node:path');

const createDirectoryPattern = name =>
  new RegExp(`^${path.join(__dirname, name).replace(/\W/g, '\\$&')}[\\\\/]`);

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: { blockList: ['build', 'server'].map(createDirectoryPattern) },
});
