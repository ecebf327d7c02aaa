import { render, screen } from "@testing-library/react-native";
import { AppRegistry } from "react-native";

jest.mock("@notifee/react-native", () =>
  jest.requireActual("@notifee/react-native/jest-mock")
);
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock")
);
// No database is opened before sign-in.
jest.mock("expo-sqlite", () => ({}));

/** The first test transforms every module of the app. */
const APP_LOAD_TIMEOUT_MS = 180_000;
const REQUIRED_VARIABLES = {
  EXPO_PUBLIC_FIREBASE_API_KEY: "test-api-key",
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: "demo-production",
};

jest.setTimeout(APP_LOAD_TIMEOUT_MS);

function loadEntry() {
  jest.requireActual("../../index");
}

beforeEach(() => {
  Object.assign(process.env, REQUIRED_VARIABLES);
  jest
    .spyOn(globalThis, "fetch")
    .mockRejectedValue(new TypeError("Network request failed"));
});

// Jest caches the entry once it has loaded, so the failures come first.
describe("the app's production entry", () => {
  it.each(Object.keys(REQUIRED_VARIABLES))("names a missing %s", (name) => {
    delete process.env[name];

    expect(loadEntry).toThrow(`Missing configuration: ${name}.`);
  });

  it("shows the welcome screen with only the required variables", async () => {
    const registerComponent = jest.spyOn(AppRegistry, "registerComponent");

    loadEntry();
    const [, getRootComponent] = registerComponent.mock.calls.find(
      ([appKey]) => appKey === "main"
    );
    const RootComponent = getRootComponent();
    render(<RootComponent />);

    expect(
      await screen.findByRole(
        "button",
        { name: "Continue with e-mail" },
        { timeout: 20_000 }
      )
    ).toBeOnTheScreen();
  });
});
