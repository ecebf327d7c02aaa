import { parseAppConfig } from "./config";

it("derives the functions origin from the project id", () => {
  const config = parseAppConfig({
    EXPO_PUBLIC_FIREBASE_API_KEY: "key",
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: "nursery ",
  });

  expect(config.functionsOrigin).toBe(
    "https://us-central1-nursery.cloudfunctions.net"
  );
});

it("names a missing variable", () => {
  expect(() =>
    parseAppConfig({
      EXPO_PUBLIC_FIREBASE_API_KEY: "key",
      EXPO_PUBLIC_FIREBASE_PROJECT_ID: "",
    })
  ).toThrow("Missing configuration: EXPO_PUBLIC_FIREBASE_PROJECT_ID.");
});
