import { SECOND_MS, MINUTE_MS } from "@gharsa/domain";

import { getErrorDetails } from "../../support/createTestServer";

import { EMAIL, setUpSignIn } from "./setUpSignIn";

jest.mock("firebase-functions/logger");

const {
  getServer,
  requestCode,
  verifyCode,
  receiveCode,
  submitWrongCode,
  submitWrongCodes,
  getSignedInUid,
  readAuthCodeDocument,
} = setUpSignIn();

describe("verifyCode", () => {
  it("signs in to the same account however the address is typed", async () => {
    const uid = await getSignedInUid();
    getServer().advanceClock(MINUTE_MS);

    expect(await getSignedInUid("\u200F Salma@Example.COM ")).toBe(uid);
  });

  it("accepts a code in Arabic digits with a space", async () => {
    const code = await receiveCode();
    const digits = code.replace(/\d/g, (digit) => "٠١٢٣٤٥٦٧٨٩"[Number(digit)]!);

    expect(
      await verifyCode(`${digits.slice(0, 3)} ${digits.slice(3)}`)
    ).toHaveProperty("token");
  });

  it("accepts the right code on the fifth attempt", async () => {
    const code = await receiveCode();
    await submitWrongCodes(code, 4);

    expect(await verifyCode(code)).toHaveProperty("token");
  });

  it("counts the remaining attempts down to a lock", async () => {
    expect(await submitWrongCodes(await receiveCode(), 5)).toEqual([
      { code: "codeWrong", remainingAttempts: 4 },
      { code: "codeWrong", remainingAttempts: 3 },
      { code: "codeWrong", remainingAttempts: 2 },
      { code: "codeWrong", remainingAttempts: 1 },
      { code: "codeLocked" },
    ]);
  });

  it("refuses the right code once locked", async () => {
    const code = await receiveCode();
    await submitWrongCodes(code, 5);

    expect(await getErrorDetails(verifyCode(code))).toEqual({
      code: "codeLocked",
    });
  });

  it("unlocks with a new code", async () => {
    await submitWrongCodes(await receiveCode(), 5);
    getServer().advanceClock(MINUTE_MS);

    expect(await verifyCode(await receiveCode())).toHaveProperty("token");
  });

  it("checks five of twenty parallel wrong guesses", async () => {
    const code = await receiveCode();

    // Contention can abort a guess before it is checked.
    await Promise.allSettled(
      Array.from({ length: 20 }, () => submitWrongCode(code))
    );

    const document = await readAuthCodeDocument();
    expect(document.get("activeCode.attemptCount")).toBe(5);
  });

  it("accepts a code only once", async () => {
    const code = await receiveCode();
    await verifyCode(code);

    expect(await getErrorDetails(verifyCode(code))).toEqual({
      code: "codeExpired",
    });
  });

  it.each([
    [599, null],
    [600, { code: "codeExpired" }],
  ])("after %i s gives the error %j", async (seconds, expectedDetails) => {
    const code = await receiveCode();
    getServer().advanceClock(seconds * SECOND_MS);

    expect(await getErrorDetails(verifyCode(code))).toEqual(expectedDetails);
  });

  it("refuses a code that a newer one replaced", async () => {
    const oldCode = await receiveCode();
    getServer().advanceClock(MINUTE_MS);
    await requestCode();

    expect(await getErrorDetails(verifyCode(oldCode))).toMatchObject({
      code: "codeWrong",
    });
  });

  it("refuses a code that was sent to another address", async () => {
    await requestCode();
    const otherCode = await receiveCode("other@example.com");

    expect(await getErrorDetails(verifyCode(otherCode))).toMatchObject({
      code: "codeWrong",
    });
  });

  it("refuses a code that was issued under another secret", async () => {
    const code = await receiveCode();
    getServer().getCodeSecret = () => "rotated-secret";

    expect(await getErrorDetails(verifyCode(code))).toEqual({
      code: "codeExpired",
    });
  });

  it("replaces an account whose address is unverified", async () => {
    const unverifiedUser = await getServer().auth.createUser({
      email: EMAIL,
      password: "chosen-by-someone-else",
    });

    const uid = await getSignedInUid();

    expect(uid).not.toBe(unverifiedUser.uid);
    expect(await getServer().auth.getUserByEmail(EMAIL)).toMatchObject({
      uid,
      emailVerified: true,
      passwordHash: undefined,
    });
  });

  it("refuses a disabled account", async () => {
    await getServer().auth.createUser({
      email: EMAIL,
      emailVerified: true,
      disabled: true,
    });

    expect(await getErrorDetails(getSignedInUid())).toEqual({
      code: "accountDisabled",
    });
  });
});
