const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const jestPlugin = require("eslint-plugin-jest");
const testingLibraryPlugin = require("eslint-plugin-testing-library");

const JEST_FILES = ["**/*.test.{ts,tsx}", "test/**", "firestore-tests/**"];
const TEST_FILES = [...JEST_FILES, "**/test-utils/**", "e2e/**"];
const HERMES_FILES = [
  "index.ts",
  "App.tsx",
  "{src,domain,content}/**/*.{ts,tsx}",
];

/** Highest first. A layer imports only from itself and the layers after it. */
const LAYERS = [
  ["src/screens"],
  ["src/components", "src/hooks", "src/context"],
  ["src/store"],
  ["src/helpers", "src/services"],
  ["content"],
  ["domain"],
];

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
}));

const productionZone = {
  target: ".",
  from: ["dev", "test", "src/test-utils", "domain/src/test-utils"],
  message: "The dev entry hands stand-ins in; production code imports none.",
};

const MISSING_IN_HERMES = "Hermes does not implement this API.";

module.exports = defineConfig([
  globalIgnores([
    "**/dist",
    "**/lib",
    "**/.expo",
    "coverage",
    "android",
    "ios",
    "e2e/results",
  ]),
  expoConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: "error" },
    rules: {
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal", "parent", "sibling"],
          pathGroups: [
            { pattern: "{@,@assets,@gharsa}/**", group: "internal" },
          ],
          pathGroupsExcludedImportTypes: ["builtin"],
          "newlines-between": "always",
          alphabetize: { order: "asc", caseInsensitive: true },
        },
      ],
      // TypeScript checks these, without parsing every dependency again.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/explicit-function-return-type": [
        "error",
        { allowExpressions: true },
      ],
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
      "no-nested-ternary": "error",
    },
  },
  {
    files: [...HERMES_FILES, "functions/src/**/*.ts"],
    ignores: TEST_FILES,
    rules: {
      "import/no-restricted-paths": [
        "error",
        { zones: [...layerZones, productionZone] },
      ],
    },
  },
  {
    // Navigators register the screens, so they are the one upward import.
    files: ["src/components/navigation/**/*{Navigator,Screens}.tsx"],
    rules: {
      "import/no-restricted-paths": ["error", { zones: [productionZone] }],
    },
  },
  {
    files: HERMES_FILES,
    ignores: TEST_FILES,
    rules: {
      "no-restricted-globals": ["error", "__DEV__"],
      "no-restricted-imports": [
        "error",
        ...["@expo/vector-icons", "@expo/vector-icons/Ionicons"].map(
          (name) => ({ name, message: "Use Icon; this ships unused glyphs." })
        ),
        ...[
          "zod",
          "@hookform/resolvers/zod",
          "async-mutex",
          "d3-array",
          "d3-shape",
        ].map((name) => ({
          name,
          message: "Import it from @gharsa/libraries; this ships all of it.",
        })),
        {
          name: "@gharsa/content",
          message:
            "Import @gharsa/content/catalog; the rest is for the server.",
        },
        {
          name: "firebase/firestore",
          message: "Use firebase/firestore/lite, which fails when offline.",
        },
        {
          name: "firebase/auth",
          importNames: ["getAuth"],
          message: "It forgets the user at a restart. Use initializeAuth.",
        },
      ],
      "no-restricted-properties": [
        "error",
        ...[
          "RelativeTimeFormat",
          "ListFormat",
          "Segmenter",
          "DisplayNames",
          "toSorted",
          "toRelative",
          "toRelativeCalendar",
          "formatToParts",
        ].map((property) => ({ property, message: MISSING_IN_HERMES })),
        ...["withTransactionAsync", "withExclusiveTransactionAsync"].map(
          (property) => ({
            property,
            message: "Transactions share one connection, behind a mutex.",
          })
        ),
        {
          property: "geocodeAsync",
          message: "It throws on Android without the location permission.",
        },
      ],
      "no-restricted-syntax": [
        "error",
        {
          selector: "Property[key.name='letterSpacing']",
          message: "letterSpacing breaks the joins between Arabic letters.",
        },
        {
          selector: "Property[key.name='numberingSystem']",
          message: MISSING_IN_HERMES,
        },
        {
          selector:
            "JSXOpeningElement[name.name='FlashList'] > JSXAttribute[name.name=/^(horizontal|numColumns)$/]",
          message: "FlashList 2.0.2 does not mirror this layout correctly.",
        },
      ],
    },
  },
  { files: JEST_FILES, ...jestPlugin.configs["flat/recommended"] },
  {
    files: ["**/*.test.tsx"],
    ...testingLibraryPlugin.configs["flat/react"],
    // `renderApp` returns the test's services, not a render result.
    settings: { "testing-library/custom-renders": "off" },
  },
]);
