require("tsx/cjs");
const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const { prepareMapAssets } = require("../scripts/map/prepareMapAssets");

prepareMapAssets(process.env.MAP_TILES_PATH);

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, "..")];
config.resolver.assetExts.push("pmtiles");

module.exports = config;
