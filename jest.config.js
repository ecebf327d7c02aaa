const {
  createNativeProject,
  createNodeProject,
} = require("./test/setup/projects");

// A `.test.ts` file runs on plain Node, a `.test.tsx` file on React Native.
module.exports = {
  testTimeout: 60_000,
  // Each screen test file loads the whole app, and Jest retains some of it.
  workerIdleMemoryLimit: "1500MB",
  projects: [
    createNodeProject("node", [
      "<rootDir>/{content,dev,domain,functions,plugins,scripts,src}/**/*.test.ts",
      "<rootDir>/test/production/**/*.test.ts",
    ]),
    createNativeProject("ios", "ios", [
      "<rootDir>/{src,test/production}/**/*.test.tsx",
    ]),
  ],
};
