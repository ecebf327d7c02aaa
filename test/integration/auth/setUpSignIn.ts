import { extractSignInCode } from "../../../dev/fakes/createFakeMailer";
import { createAuthFunctions } from "../../../functions/src/auth/createAuthFunctions";
import {
  createTestServer,
  getErrorDetails,
  runCallable,
  type TestServer,
} from "../../support/createTestServer";

export const EMAIL = "salma@example.com";

/** Each test gets a new server, because the limits apply to one address. */
export function setUpSignIn() {
  let server: TestServer;

  beforeEach(() => {
    server = createTestServer();
  });

  afterEach(() => server.closeConnections());

  function requestCode(email = EMAIL) {
    return runCallable(createAuthFunctions(server).requestCode, { email });
  }

  function verifyCode(code: string, email = EMAIL) {
    return runCallable(createAuthFunctions(server).verifyCode, {
      email,
      code,
    });
  }

  async function receiveCode(email = EMAIL) {
    await requestCode(email);
    return extractSignInCode(server.sendMail.mock.lastCall![0]);
  }

  async function requestCodes(count: number, intervalMs: number) {
    for (let index = 0; index < count; index++) {
      await requestCode();
      server.advanceClock(intervalMs);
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
    return (await server.firestore.collection("authCodes").get()).docs[0]!;
  }

  return {
    getServer: () => server,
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
