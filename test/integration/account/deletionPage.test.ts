import type { Request } from "firebase-functions/https";

import {
  getEmulatorFunctionsOrigin,
  LOOPBACK_HOST,
} from "../../../dev/emulators";
import { extractSignInCode } from "../../../dev/fakes/createFakeMailer";
import { submitForm } from "../../../functions/src/account/deletionPage/submitForm";
import { createEmulatorClient } from "../../support/createEmulatorClient";
import { setUpShop } from "../shop/setUpShop";

jest.mock("firebase-functions/logger");

const PAGE_URL = `${getEmulatorFunctionsOrigin(LOOPBACK_HOST)}/accountDeletionPage`;

describe("the deletion form", () => {
  const shop = setUpShop();
  let user: { uid: string; email: string };

  beforeEach(async () => {
    user = await shop.createUser(null);
  });

  function submitFields(body: unknown) {
    const request = { body, get: () => undefined } as unknown as Request;
    return submitForm(shop.getServer(), request, "en");
  }

  async function receiveCode(email = user.email) {
    await submitFields({ email });
    return extractSignInCode(shop.getServer().sendMail.mock.lastCall![0]);
  }

  async function submitMailedCode(email = user.email) {
    return submitFields({ email, code: await receiveCode(email) });
  }

  async function hasAccount(email = user.email) {
    const { users } = await shop.getServer().auth.getUsers([{ email }]);
    return users.length > 0;
  }

  it("deletes the account however its address is typed", async () => {
    const state = await submitMailedCode(` ${user.email.toUpperCase()} `);

    expect(state.step).toBe("deleted");
    expect(await hasAccount()).toBe(false);
  });

  it("erases the account's documents", async () => {
    const profileRef = shop.getServer().firestore.doc(`users/${user.uid}`);
    await profileRef.set({ language: "ar" });

    await submitMailedCode();

    expect((await profileRef.get()).exists).toBe(false);
  });

  it("keeps the account after a wrong code", async () => {
    const code = (await receiveCode()) === "000000" ? "111111" : "000000";

    const state = await submitFields({ email: user.email, code });

    expect(state).toMatchObject({ step: "code", errorCode: "codeWrong" });
    expect(await hasAccount()).toBe(true);
  });

  it("asks again for an incomplete code", async () => {
    const state = await submitFields({ email: user.email, code: "123" });

    expect(state).toMatchObject({ step: "code", errorCode: "codeInvalid" });
  });

  it("returns to the address when no code is active", async () => {
    const state = await submitFields({ email: user.email, code: "123456" });

    expect(state).toMatchObject({ step: "email", errorCode: "codeExpired" });
  });

  it("asks for the last code when it is too soon for another", async () => {
    await receiveCode();

    const state = await submitFields({ email: user.email });

    expect(state).toMatchObject({ step: "code", errorCode: "rateLimited" });
  });

  it("does not reveal a missing account before the code is verified", async () => {
    const email = "unverified@example.com";

    expect(await submitFields({ email })).toEqual({ step: "code", email });
  });

  it("reports a missing account without creating one", async () => {
    const email = "no-account@example.com";

    expect((await submitMailedCode(email)).step).toBe("noAccount");
    expect(await hasAccount(email)).toBe(false);
  });

  it("keeps the account while an order is out for delivery", async () => {
    const order = await shop.placeOrder([[await shop.saveProduct(), 1]], {
      uid: user.uid,
    });
    await shop.advanceOrder(order, "confirmed", "out_for_delivery");

    expect((await submitMailedCode()).errorCode).toBe("orderOutForDelivery");
    expect(await hasAccount()).toBe(true);
  });

  it("treats a malformed body as an empty form", async () => {
    expect(await submitFields({ email: [user.email] })).toEqual({
      step: "email",
      email: "",
      errorCode: "emailInvalid",
    });
  });
});

describe("the deletion page over HTTP", () => {
  const client = createEmulatorClient();

  afterAll(() => client.closeConnections());

  async function postFields(fields: Record<string, string>) {
    const body = new URLSearchParams(fields);
    return (await fetch(PAGE_URL, { method: "POST", body })).text();
  }

  it.each([
    ["ar-EG", "", '<html lang="ar" dir="rtl">'],
    ["fr", "", '<html lang="en" dir="ltr">'],
    ["ar-EG", "?language=en", '<html lang="en" dir="ltr">'],
  ])(
    'answers Accept-Language %s and the query "%s" with %s',
    async (acceptLanguage, query, expectedTag) => {
      const response = await fetch(PAGE_URL + query, {
        headers: { "Accept-Language": acceptLanguage },
      });

      expect(await response.text()).toContain(expectedTag);
    }
  );

  it("escapes an invalid address that it shows again", async () => {
    expect(await postFields({ email: '"><b>salma' })).toContain(
      'value="&quot;&gt;&lt;b&gt;salma"'
    );
  });

  it("confirms the deletion after both forms are posted", async () => {
    const email = (await client.signInAsNewUser()).email!;
    await postFields({ email });
    const sentCode = await client.callFunction("devGetLastCode", { email });

    expect(await postFields({ email, code: sentCode!.code })).toContain(
      "<h1>Your account has been deleted</h1>"
    );
  });
});
