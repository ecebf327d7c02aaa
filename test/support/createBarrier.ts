import { EventEmitter, once } from "node:events";

/** Suspends a mocked request, so that a test can act while it is in flight. */
export function createBarrier() {
  const emitter = new EventEmitter();
  const arrival = once(emitter, "arrive");
  const release = once(emitter, "release");
  return {
    async waitForRelease(): Promise<void> {
      emitter.emit("arrive");
      await release;
    },
    waitForArrival: () => arrival,
    releaseRequest: () => emitter.emit("release"),
  };
}
