const {
  createNativeProject,
  createNodeProject,
} = require("./test/setup/projects");

// These suites need the Firebase emulators; `test:integration` starts them.
module.exports = {
  testTimeout: 120_000,
  // The emulators need processor time too.
  maxWorkers: 2,
  projects: [
    createNodeProject("rules", ["<rootDir>/firestore-tests/**/*.test.ts"]),
    createNodeProject("integration", [
      "<rootDir>/test/integration/**/*.test.ts",
    ]),
    createNativeProject("acceptance", "android", [
      "<rootDir>/test/acceptance/**/*.test.tsx",
    ]),
  ].map((project) => ({
    ...project,
    setupFiles: ["<rootDir>/test/setup/disableKeepAlive.ts"],
  })),
};
