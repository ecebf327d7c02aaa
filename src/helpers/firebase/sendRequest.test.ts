import { FirebaseError } from "firebase/app";
import { FunctionsError } from "firebase/functions";

import { sendRequest } from "./sendRequest";

afterEach(() => {
  jest.useRealTimers();
});

test.each([
  ["permission-denied", "forbidden"],
  ["unauthenticated", "unauthenticated"],
  ["unknown", "unreachable"],
  ["resource-exhausted", "unreachable"],
  ["functions/internal", "unreachable"],
  ["functions/unauthenticated", "unauthenticated"],
  ["functions/deadline-exceeded", "timeout"],
  ["auth/network-request-failed", "unreachable"],
  ["auth/user-token-expired", "unauthenticated"],
  ["auth/user-disabled", "accountDisabled"],
])("the SDK code %s becomes %s", async (sdkCode, code) => {
  const request = sendRequest(() =>
    Promise.reject(new FirebaseError(sdkCode, ""))
  );

  await expect(request).rejects.toMatchObject({
    name: "BackendError",
    details: { code },
  });
});

test("a callable's details take precedence over its status", async () => {
  const details = { code: "codeWrong", remainingAttempts: 4 };
  const error = new FunctionsError("permission-denied", "", details);

  await expect(sendRequest(() => Promise.reject(error))).rejects.toMatchObject({
    details,
  });
});

test("a synchronous error becomes a BackendError", async () => {
  const request = sendRequest(() => {
    throw new TypeError("Network request failed");
  });

  await expect(request).rejects.toMatchObject({
    details: { code: "unreachable" },
  });
});

test("a request that never settles times out after 15 seconds", async () => {
  jest.useFakeTimers({ now: 0 });
  const request = sendRequest(() => new Promise(() => undefined));

  jest.advanceTimersToNextTimer();

  await expect(request).rejects.toMatchObject({ details: { code: "timeout" } });
  expect(jest.now()).toBe(15_000);
});
