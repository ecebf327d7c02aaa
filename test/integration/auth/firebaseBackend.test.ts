import {
  createEmulatorAccount,
  type EmulatorAccount,
} from "../../support/createEmulatorAccount";
import { waitForAssertion } from "../../support/waitForAssertion";

let account: EmulatorAccount;

afterEach(() => account.closeConnections());

test.each([
  ["moderator", "moderator"],
  ["admin", null],
  [undefined, null],
])("the role claim %s is read as %s", async (role, expectedRole) => {
  account = await createEmulatorAccount({ claims: { role } });

  expect(await account.backend.auth.refreshRole()).toBe(expectedRole);
});

test("a subscriber receives the account, and null after sign-out", async () => {
  account = await createEmulatorAccount();
  const uids: (string | null)[] = [];
  account.backend.auth.subscribe((signedIn) =>
    uids.push(signedIn && signedIn.uid)
  );
  await waitForAssertion(() => expect(uids).toEqual([account.uid]));

  await account.backend.auth.signOut();

  await waitForAssertion(() => expect(uids).toEqual([account.uid, null]));
});

test("a callable's refusal arrives with its details", async () => {
  account = await createEmulatorAccount();

  await expect(
    account.backend.callFunction("getWeather", { lat: 91, lon: 0 })
  ).rejects.toMatchObject({
    name: "BackendError",
    details: { code: "invalidInput", field: "lat" },
  });
});

test("the garden of a user who is not signed in fails as unauthenticated", async () => {
  account = await createEmulatorAccount();

  await expect(
    account.backend.createGardenRemote("bob").fetchProfile()
  ).rejects.toMatchObject({
    details: { code: "unauthenticated" },
  });
});
