import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import path from "node:path";

import {
  initializeTestEnvironment,
  type RulesTestEnvironment,
} from "@firebase/rules-unit-testing";

import { EMULATOR_PORTS, LOOPBACK_HOST } from "../../dev/emulators";

export function createProjectId(): string {
  return `demo-isolated-${randomUUID().slice(0, 8)}`;
}

/** A Firestore emulator project that has the app's rules and runs no trigger. */
export function createIsolatedProject(
  projectId = createProjectId()
): Promise<RulesTestEnvironment> {
  const rules = readFileSync(
    path.join(__dirname, "../../firestore.rules"),
    "utf8"
  );
  return initializeTestEnvironment({
    projectId,
    firestore: { rules, host: LOOPBACK_HOST, port: EMULATOR_PORTS.firestore },
  });
}
