const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// Babel converts the modules, as it does in Jest. Expo's own conversion adds a
// getter function to the bytecode for every exported constant.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: false },
});

module.exports = config;
