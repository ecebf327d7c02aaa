const unitConfig = require("./jest.config");
const { createNativeProject } = require("./test/setup/projects");

module.exports = {
  ...unitConfig,
  projects: [
    createNativeProject("android", "android", ["<rootDir>/src/**/*.test.tsx"]),
  ],
};
