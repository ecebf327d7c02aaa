import { existsSync } from "node:fs";
import path from "node:path";

import { defineConfig } from "@playwright/test";

const PREVIEW_URL = "http://localhost:8081";
const BUNDLE_PATH =
  "/dev/index.ts.bundle?platform=web&dev=true&hot=false&lazy=true&transform.engine=hermes&transform.routerRoot=app&unstable_transformProfile=hermes-stable";
const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };

const VARIANTS = {
  "en-light": { locale: "en-GB", colorScheme: "light", viewport: PHONE },
  "ar-dark": { locale: "ar-EG", colorScheme: "dark", viewport: PHONE },
  "ar-light-small": {
    locale: "ar-EG",
    colorScheme: "light",
    viewport: SMALL_PHONE,
  },
} as const;

function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    process.env.PATH.split(path.delimiter)
      .map((directory) => path.join(directory, "chromium"))
      .find(existsSync);
  if (!executablePath)
    throw new Error("chromium is not on PATH, and CHROMIUM_PATH is not set.");
  return executablePath;
}

function createProject(directory, variant) {
  return {
    name: `${directory}:${variant}`,
    testDir: directory,
    metadata: { variant },
    use: VARIANTS[variant],
  };
}

export default defineConfig({
  outputDir: "results",
  timeout: 300_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  // A journey that passes only on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  workers: 1,
  use: {
    baseURL: PREVIEW_URL,
    actionTimeout: 30_000,
    deviceScaleFactor: 2,
    hasTouch: true,
    screenshot: "only-on-failure",
    contextOptions: { reducedMotion: "reduce" },
    launchOptions: {
      executablePath: findChromium(),
      args: [
        // No name but localhost resolves, so no request leaves the computer.
        "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1",
        "--no-proxy-server",
        "--use-fake-device-for-media-stream",
      ],
    },
  },
  projects: [
    createProject("journeys", "en-light"),
    // The screenshots cover the other journeys' screens in Arabic.
    { ...createProject("journeys", "ar-dark"), testMatch: "firstWatering.*" },
    ...Object.keys(VARIANTS).map((variant) =>
      createProject("screens", variant)
    ),
  ],
  webServer: {
    command: "npm run dev:expo -- --localhost",
    cwd: "..",
    // Stops Expo from downloading React Native DevTools.
    env: { EXPO_UNSTABLE_HEADLESS: "1" },
    // Waiting for the bundle keeps its first compilation out of the tests.
    url: `${PREVIEW_URL}${BUNDLE_PATH}`,
    reuseExistingServer: true,
    timeout: 600_000,
  },
});
