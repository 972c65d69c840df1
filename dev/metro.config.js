const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const appRoot = path.dirname(__dirname);
const config = getDefaultConfig(__dirname);

config.watchFolders = [appRoot];

module.exports = config;
