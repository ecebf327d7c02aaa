import type { SessionStore } from "@/store/createSessionStore";

import type { CallDevFunction } from "../createDevCaller";

export interface DevSectionProps {
  /** Null while signed out. */
  store: SessionStore | null;
  callDevFunction: CallDevFunction;
  /** Closes the menu if `command` succeeds, and shows its error otherwise. */
  runCommand: (command: () => Promise<unknown>) => void;
}
