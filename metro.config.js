require("tsx/cjs");
const { getDefaultConfig } = require("expo/metro-config");
const { prepareMapAssets } = require("./scripts/map/prepareMapAssets");

// Every build loads this file, including a native release build that runs no npm script.
prepareMapAssets(process.env.MAP_TILES_PATH);

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push("pmtiles");

module.exports = config;
