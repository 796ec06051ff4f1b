const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The server is a separate package, and Metro must neither watch nor resolve its files.
const serverDirectory = path.join(__dirname, 'server', path.sep);
const serverPattern = new RegExp(`^${serverDirectory.replace(/\W/g, '\\$&')}`);
config.resolver.blockList = [config.resolver.blockList, serverPattern].flat();

module.exports = config;
