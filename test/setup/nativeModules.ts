import "react-native-gesture-handler/jestSetup";

import { TextDecoder } from "node:util";

// sql.js decodes every row with this, and Expo's JavaScript polyfill is slow.
globalThis.TextDecoder = TextDecoder;

jest.mock("react-native-worklets", () =>
  jest.requireActual("react-native-worklets/src/mock")
);
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual(
    "@react-native-async-storage/async-storage/jest/async-storage-mock"
  )
);
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest")
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default
);

// FlashList measures native views. These are the sizes of a phone and a row.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const viewport = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual(
      "@shopify/flash-list/dist/recyclerview/utils/measureLayout"
    ),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 94 }),
  };
});
