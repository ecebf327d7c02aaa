import { fork } from "node:child_process";
import { once } from "node:events";
import { cp, mkdtemp, symlink, mkdir } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { EMULATOR_PORTS, LOOPBACK_HOST } from "../../../dev/emulators";
import functionsPackage from "../../../functions/package.json";
import { createProjectId } from "../../support/createIsolatedProject";

const REPOSITORY_ROOT = path.join(__dirname, "../../..");

/**
 * Copies the output of `npm run build:functions` out of the repository. Links
 * replace `npm install`: the bundle can resolve only its declared dependencies.
 */
export async function createDeploymentDirectory(): Promise<string> {
  const directory = await mkdtemp(path.join(tmpdir(), "gharsa-functions-"));
  for (const entry of ["package.json", "lib"]) {
    await cp(
      path.join(REPOSITORY_ROOT, "functions", entry),
      path.join(directory, entry),
      { recursive: true }
    );
  }
  await mkdir(path.join(directory, "node_modules"));
  for (const name of Object.keys(functionsPackage.dependencies)) {
    await symlink(
      path.join(REPOSITORY_ROOT, "node_modules", name),
      path.join(directory, "node_modules", name),
      "junction"
    );
  }
  return directory;
}

/** The environment holds only `settings` and a new emulator project. */
export async function startFunctionsProcess(
  directory: string,
  settings: Record<string, string | undefined>
) {
  const child = fork(path.join(__dirname, "functionsProcess.js"), {
    cwd: directory,
    env: {
      ...settings,
      GCLOUD_PROJECT: createProjectId(),
      FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${EMULATOR_PORTS.firestore}`,
      FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${EMULATOR_PORTS.auth}`,
      METADATA_SERVER_DETECTION: "none",
    },
  });
  const exitController = new AbortController();
  child.on("exit", () => exitController.abort("The functions process exited."));

  async function receiveMessage() {
    const [message] = await once(child, "message", {
      signal: exitController.signal,
    });
    return message;
  }

  const { functionNames } = await receiveMessage();
  return {
    functionNames,
    /** Takes one call at a time. */
    async callFunction(name: string, data: unknown, uid?: string) {
      child.send({ name, data, uid });
      const { response, errorMessage } = await receiveMessage();
      if (errorMessage) throw new Error(errorMessage);
      return response;
    },
    stopProcess: () => child.kill(),
  };
}

export type FunctionsProcess = Awaited<
  ReturnType<typeof startFunctionsProcess>
>;
