const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// By default only the workspaces are watched, and the app is in the root.
config.watchFolders = [path.dirname(__dirname)];

// expo-sqlite runs as WebAssembly in the browser preview.
config.resolver.assetExts.push("wasm");

module.exports = config;
