const { getDefaultConfig } = require("expo/metro-config");
const path = require("node:path");

// `expo start` has no entry-file option, so dev/ is a second project root that uses the app's source and packages.
const config = getDefaultConfig(__dirname);
config.watchFolders = ["app", "assets", "node_modules", "src"].map((name) => path.resolve(__dirname, "..", name));

module.exports = config;
