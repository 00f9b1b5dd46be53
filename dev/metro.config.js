const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];

// A lazy bundle outside this directory would have a URL that starts with `/../`, which clients normalize away.
const { rewriteRequestUrl } = config.server;
config.server.rewriteRequestUrl = (url) => rewriteRequestUrl(url).replace('lazy=true', 'lazy=false');

module.exports = config;
