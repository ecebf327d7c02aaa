const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");

const releaseConfig = require("../metro.config");

const config = getDefaultConfig(__dirname);

config.transformer.getTransformOptions =
  releaseConfig.transformer.getTransformOptions;

// By default only the workspaces are watched, and the app is in the root.
config.watchFolders = [path.dirname(__dirname)];

// expo-sqlite runs as WebAssembly in the browser preview.
config.resolver.assetExts.push("wasm");

module.exports = config;
