const unitConfig = require("./jest.config");
const integrationConfig = require("./jest.integration.config");

module.exports = {
  ...unitConfig,
  ...integrationConfig,
  projects: [...unitConfig.projects, ...integrationConfig.projects],
  collectCoverage: true,
  collectCoverageFrom: [
    "{App.tsx,index.ts}",
    "{src,content/src,domain/src,functions/src}/**/*.{ts,tsx}",
    // It is tested as a built bundle, in a process of its own.
    "!functions/src/index.ts",
    "!**/test-utils/**",
    "!**/*.{d,test}.{ts,tsx}",
  ],
  coverageReporters: ["text-summary", "html"],
  coverageThreshold: { global: { lines: 90 } },
};
