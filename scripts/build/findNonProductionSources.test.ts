import { findNonProductionSources } from "./findNonProductionSources";

it.each([
  "/dev/testLogins.ts",
  "../../dev/fakes/createFakeMailer.ts",
  "/src/test-utils/renderApp.tsx",
])("finds %s", (source) => {
  expect(findNonProductionSources([source])).toEqual([source]);
});

it.each([
  "/src/store/device/deviceSlice.ts",
  "/node_modules/expo/dev/index.js",
])("accepts %s", (source) => {
  expect(findNonProductionSources([source])).toEqual([]);
});
