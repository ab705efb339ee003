require("tsx/cjs");
const { availableParallelism } = require("node:os");
const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const { prepareMapAssets } = require("../scripts/map/prepareMapAssets");

prepareMapAssets(process.env.MAP_TILES_PATH);

const config = getDefaultConfig(__dirname);
// The default is one worker on two cores.
config.maxWorkers = availableParallelism();
config.watchFolders = [path.resolve(__dirname, "..")];
config.resolver.assetExts.push("pmtiles");

module.exports = config;
