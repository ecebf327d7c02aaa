/** Ends a sync that went offline or was stopped. It is not a failure. */
export class SyncInterruptedError extends Error {}

export interface RequestGate {
  isOpen(): boolean;
  setOnline(isOnline: boolean): void;
  /** Rejects with `SyncInterruptedError`, without sending, unless open. */
  runRequest<Result>(sendRequest: () => Promise<Result>): Promise<Result>;
  /** Closes permanently, and interrupts the requests in flight. */
  close(): void;
}

/** Lets sign-out proceed at once, without waiting for a request's timeout. */
export function createRequestGate(): RequestGate {
  const rejectCallbacks = new Set<(error: Error) => void>();
  let isOnline = false;
  let isClosed = false;
  const isOpen = (): boolean => isOnline && !isClosed;

  return {
    isOpen,
    setOnline(value) {
      isOnline = value;
    },
    runRequest: (sendRequest) =>
      new Promise((resolve, reject) => {
        if (!isOpen()) {
          throw new SyncInterruptedError();
        }
        rejectCallbacks.add(reject);
        sendRequest()
          .then(resolve, reject)
          .finally(() => rejectCallbacks.delete(reject));
      }),
    close() {
      isClosed = true;
      rejectCallbacks.forEach((reject) => reject(new SyncInterruptedError()));
    },
  };
}
