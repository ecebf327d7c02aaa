import {
  createEmulatorClient,
  createRandomEmail,
} from "../../support/createEmulatorClient";

const client = createEmulatorClient();

afterAll(() => client.closeConnections());

describe("the dev functions", () => {
  it("sign a new address in with the code that the fake mailer kept", async () => {
    const email = createRandomEmail();

    await client.callFunction("requestCode", { email, language: "ar" });
    const sentCode = await client.callFunction("devGetLastCode", { email });
    const { token } = await client.callFunction("verifyCode", sentCode);

    expect(await client.signInWithToken(token)).toMatchObject({
      email,
      emailVerified: true,
    });
  });

  it("have no last code for an address that requested none", async () => {
    const email = createRandomEmail();

    expect(await client.callFunction("devGetLastCode", { email })).toBeNull();
  });
});
