import { extractSignInCode } from "../../../dev/fakes/createFakeMailer";
import { createAuthFunctions } from "../../../functions/src/auth/createAuthFunctions";
import {
  getErrorDetails,
  runCallable,
  type TestServer,
} from "../../support/createTestServer";

export const EMAIL = "salma@example.com";

/** `getServer` returns the running test's server. */
export function createSignInSteps(getServer: () => TestServer) {
  function requestCode(email = EMAIL) {
    return runCallable(createAuthFunctions(getServer()).requestCode, { email });
  }

  function verifyCode(code: string, email = EMAIL) {
    return runCallable(createAuthFunctions(getServer()).verifyCode, {
      email,
      code,
    });
  }

  async function receiveCode(email = EMAIL) {
    await requestCode(email);
    return extractSignInCode(getServer().sendMail.mock.lastCall![0]);
  }

  async function requestCodes(count: number, intervalMs: number) {
    for (let index = 0; index < count; index++) {
      await requestCode();
      getServer().advanceClock(intervalMs);
    }
  }

  function submitWrongCode(code: string) {
    return getErrorDetails(verifyCode(code === "000000" ? "111111" : "000000"));
  }

  async function submitWrongCodes(code: string, count: number) {
    const errors = [];
    for (let index = 0; index < count; index++) {
      errors.push(await submitWrongCode(code));
    }
    return errors;
  }

  async function getSignedInUid(email = EMAIL): Promise<string> {
    const { token } = await verifyCode(await receiveCode(email), email);
    const payload = Buffer.from(token.split(".")[1]!, "base64url");
    return JSON.parse(payload.toString()).uid;
  }

  async function readAuthCodeDocument() {
    return (await getServer().firestore.collection("authCodes").get()).docs[0]!;
  }

  return {
    requestCode,
    verifyCode,
    receiveCode,
    requestCodes,
    submitWrongCode,
    submitWrongCodes,
    getSignedInUid,
    readAuthCodeDocument,
  };
}
