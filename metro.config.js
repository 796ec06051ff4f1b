const path = require('node:path');
const { getSentryExpoConfig } = require('@sentry/react-native/metro');

const config = getSentryExpoConfig(__dirname, { includeWebReplay: false });

// The server is a separate package, and Metro must neither watch nor resolve its files.
const serverDirectory = path.join(__dirname, 'server', path.sep);
const serverPattern = new RegExp(`^${serverDirectory.replace(/\W/g, '\\$&')}`);
config.resolver.blockList = [config.resolver.blockList, serverPattern].flat();

module.exports = config;
