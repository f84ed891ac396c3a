const path = require('node:path');
const {getDefaultConfig} = require('expo/metro-config');
const {serverUrl} = require('./config/serverUrl');

const config = getDefaultConfig(__dirname);
const root = path.join(__dirname, '../..');

// core and messages are not workspaces, so Expo would not watch them by itself.
config.watchFolders = [root];
config.resolver.assetExts.push('woff2');

// Whatever the variant, a phone's release bundle is refused without a server.
const {getTransformOptions} = config.transformer;
config.transformer.getTransformOptions = (entries, options, ...rest) => {
  serverUrl({release: !options.dev && options.platform !== 'web'});
  return getTransformOptions(entries, options, ...rest);
};

module.exports = config;
