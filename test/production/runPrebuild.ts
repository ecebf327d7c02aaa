import { execFile } from "node:child_process";
import { cp, symlink } from "node:fs/promises";
import path from "node:path";
import { promisify } from "node:util";

const REPOSITORY_ROOT = path.join(__dirname, "../..");
const PREBUILD_INPUTS = [
  "app.config.ts",
  "assets/app",
  "package.json",
  "plugins",
  "src/i18n/native",
];

/** Generates the native projects in `directory`, without a network or an SDK. */
export async function runPrebuild(directory: string): Promise<void> {
  for (const input of PREBUILD_INPUTS) {
    await cp(path.join(REPOSITORY_ROOT, input), path.join(directory, input), {
      recursive: true,
    });
  }
  await symlink(
    path.join(REPOSITORY_ROOT, "node_modules"),
    path.join(directory, "node_modules"),
    "junction"
  );
  await promisify(execFile)(
    process.execPath,
    [require.resolve("expo/bin/cli"), "prebuild", "--no-install"],
    {
      cwd: directory,
      env: {
        ...process.env,
        CI: "1",
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
      },
    }
  );
}
