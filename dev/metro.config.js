require('tsx/cjs');
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { addDevApi } = require('./server/addDevApi.ts');

const GENERATED_PATH_PATTERN = /[\\/](\.data|\.ci|test-results)([\\/]|$)/;

// Expo calls this on every rebuild, and Node 20 lacks it.
Promise.withResolvers ??= () => {
  const resolvers = {};
  const promise = new Promise((resolve, reject) => Object.assign(resolvers, { resolve, reject }));
  return { promise, ...resolvers };
};

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
config.resolver.blockList = [config.resolver.blockList, GENERATED_PATH_PATTERN].flat();
config.server.enhanceMiddleware = addDevApi;

module.exports = config;
