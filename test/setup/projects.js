const path = require("node:path");

// Expo's own fetch needs a native module, so callables would fail under Jest.
process.env.EXPO_PUBLIC_USE_RN_FETCH = "1";

/** Packages that ship ES modules or Flow, which Babel has to transform. */
const UNTRANSPILED_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "expo",
  "@expo",
  "@notifee",
  "standard-navigation",
  "@shopify/flash-list",
  "react-redux",
  "@reduxjs",
  "immer",
  "firebase/",
  "@firebase",
  "p-timeout",
  "d3-",
  "internmap",
];

const commonOptions = {
  rootDir: path.dirname(require.resolve("../../package.json")),
  moduleNameMapper: {
    "^@/(.*)$": "<rootDir>/src/$1",
    "^@assets/(.*)$": "<rootDir>/assets/$1",
  },
  modulePathIgnorePatterns: ["<rootDir>/dist/"],
};

/** A Jest project for code that does not import React Native. */
function createNodeProject(displayName, testMatch) {
  return {
    ...commonOptions,
    displayName,
    testMatch,
    testEnvironment: "node",
    transform: { "\\.(mjs|[jt]sx?)$": "babel-jest" },
    transformIgnorePatterns: [
      "/node_modules/(?!(expo/|p-timeout|d3-|internmap))",
    ],
  };
}

/** A Jest project that renders React Native for `platform`. */
function createNativeProject(displayName, platform, testMatch) {
  return {
    ...commonOptions,
    displayName,
    testMatch,
    clearMocks: true,
    preset: `jest-expo/${platform}`,
    transform: { "\\.mjs$": "babel-jest" },
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join("|")}))`,
    ],
    setupFilesAfterEnv: [
      "<rootDir>/test/setup/nativeModules.ts",
      "<rootDir>/test/setup/failOnConsole.ts",
    ],
  };
}

module.exports = { createNativeProject, createNodeProject };
