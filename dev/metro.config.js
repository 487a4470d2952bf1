const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const production = require('../metro.config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
config.transformer.getTransformOptions = production.transformer.getTransformOptions;

module.exports = config;
