import { SECOND_MS, MINUTE_MS } from "@gharsa/domain";

import { defineCallable } from "../../../functions/src/callables/defineCallable";
import {
  createTestServer,
  getErrorDetails,
  runCallable,
  type TestServer,
} from "../../support/createTestServer";

const POSITION = { lat: 30, lon: 31.2 };

let server: TestServer;

beforeEach(() => {
  server = createTestServer();
});
afterEach(() => server.closeConnections());

/** Calls a function that allows one request a minute; null means success. */
function sendRequest(
  access: "public" | "signedIn",
  caller: { uid?: string; forwardedFor?: string },
  data: unknown = POSITION
) {
  const callable = defineCallable(server, {
    name: "findNearestCity",
    access,
    limit: { maxRequests: 1, windowMs: MINUTE_MS },
    handleRequest: async () => ({ city: null }),
  });
  return getErrorDetails(runCallable(callable, data, caller));
}

describe("defineCallable", () => {
  it("refuses a signed-out caller", async () => {
    expect(await sendRequest("signedIn", {})).toEqual({
      code: "unauthenticated",
    });
  });

  it.each([
    [{ lat: 91, lon: 0 }, "lat"],
    [{ lat: 0, lon: "31" }, "lon"],
    [null, "data"],
  ])("names the invalid field of %j", async (data, field) => {
    expect(await sendRequest("public", {}, data)).toEqual({
      code: "invalidInput",
      field,
    });
  });

  it("refuses a request past the limit, with the seconds left", async () => {
    await sendRequest("signedIn", { uid: "salma" });
    server.advanceClock(15 * SECOND_MS);

    expect(await sendRequest("signedIn", { uid: "salma" })).toEqual({
      code: "rateLimited",
      retryAfterSeconds: 45,
    });
  });

  it("allows requests again in the next window", async () => {
    await sendRequest("signedIn", { uid: "salma" });
    server.advanceClock(MINUTE_MS);

    expect(await sendRequest("signedIn", { uid: "salma" })).toBeNull();
  });

  it("counts each user separately", async () => {
    await sendRequest("signedIn", { uid: "salma" });

    expect(await sendRequest("signedIn", { uid: "omar" })).toBeNull();
  });

  it("counts each IP address separately for a public function", async () => {
    await sendRequest("public", { forwardedFor: "192.0.2.1" });

    expect(
      await sendRequest("public", { forwardedFor: "192.0.2.2" })
    ).toBeNull();
  });

  it("ignores an IP address that the client put in the header", async () => {
    await sendRequest("public", { forwardedFor: "192.0.2.1" });

    expect(
      await sendRequest("public", { forwardedFor: "192.0.2.99, 192.0.2.1" })
    ).toMatchObject({ code: "rateLimited" });
  });
});
