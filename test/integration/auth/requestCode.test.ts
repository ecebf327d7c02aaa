import * as logger from "firebase-functions/logger";

import { SECOND_MS, MINUTE_MS, HOUR_MS } from "@gharsa/domain";

import { getErrorDetails } from "../../support/createTestServer";

import { EMAIL, setUpSignIn } from "./setUpSignIn";

jest.mock("firebase-functions/logger");

const {
  getServer,
  requestCode,
  verifyCode,
  receiveCode,
  requestCodes,
  readAuthCodeDocument,
} = setUpSignIn();

describe("requestCode", () => {
  it("answers the same for an address with and without an account", async () => {
    await getServer().auth.createUser({ email: EMAIL, emailVerified: true });

    expect(await requestCode(EMAIL)).toEqual({ resendAfterSeconds: 60 });
    expect(await requestCode("new@example.com")).toEqual({
      resendAfterSeconds: 60,
    });
  });

  it("stores neither the address nor the code", async () => {
    await requestCode();

    const document = await readAuthCodeDocument();
    expect(document.id).toMatch(/^[0-9a-f]{64}$/);
    expect(document.data()).toEqual({
      sendTimes: [expect.any(Number)],
      expiresAt: expect.anything(),
      activeCode: {
        hash: expect.objectContaining({ length: 32 }),
        validUntil: expect.any(Number),
        attemptCount: 0,
      },
    });
  });

  it("refuses a resend after 10 s, with the seconds left", async () => {
    await requestCodes(1, 10 * SECOND_MS);

    expect(await getErrorDetails(requestCode())).toEqual({
      code: "rateLimited",
      retryAfterSeconds: 50,
    });
  });

  it("refuses the sixth code in an hour", async () => {
    await requestCodes(5, MINUTE_MS);

    expect(await getErrorDetails(requestCode())).toEqual({
      code: "rateLimited",
      retryAfterSeconds: 55 * 60,
    });
  });

  it("reports the longer wait with the hour's last code", async () => {
    await requestCodes(4, MINUTE_MS);

    expect(await requestCode()).toEqual({ resendAfterSeconds: 56 * 60 });
  });

  it("refuses the eleventh code in a day", async () => {
    await requestCodes(10, HOUR_MS);

    expect(await getErrorDetails(requestCode())).toEqual({
      code: "rateLimited",
      retryAfterSeconds: 14 * 3600,
    });
  });

  describe("when the mail server fails", () => {
    function requestWithMailFailure() {
      getServer().sendMail.mockRejectedValueOnce(
        Object.assign(new Error(`No mailbox ${EMAIL}`), {
          code: "EENVELOPE",
          responseCode: 550,
        })
      );
      return getErrorDetails(requestCode());
    }

    it("reports that mail is unavailable", async () => {
      expect(await requestWithMailFailure()).toEqual({
        code: "mailUnavailable",
      });
    });

    it("uses up neither the resend delay nor the quota", async () => {
      for (let index = 0; index < 5; index++) {
        await requestWithMailFailure();
      }

      expect(await requestCode()).toEqual({ resendAfterSeconds: 60 });
    });

    it("keeps the earlier code valid", async () => {
      const code = await receiveCode();
      getServer().advanceClock(MINUTE_MS);
      await requestWithMailFailure();

      expect(await verifyCode(code)).toHaveProperty("token");
    });

    it("logs the error codes without the address", async () => {
      await requestWithMailFailure();

      expect(logger.error).toHaveBeenLastCalledWith(expect.any(String), {
        code: "EENVELOPE",
        responseCode: 550,
      });
    });
  });
});
