import { execFile } from "node:child_process";
import { promisify } from "node:util";

import { CAIRO_DELIVERY } from "../../../domain/src/test-utils/shop";
import { writeRoleClaim } from "../../../scripts/admin/writeRoleClaim";
import { getErrorDetails } from "../../support/createTestServer";
import { setUpShop } from "../shop/setUpShop";

const shop = setUpShop();

describe("admin:set-role", () => {
  function runSetRole(email, role) {
    return promisify(execFile)(
      process.execPath,
      [
        require.resolve("tsx/cli"),
        require.resolve("../../../scripts/admin/setRole"),
        ...[
          "--project",
          shop.getServer().projectId,
          "--email",
          email,
          "--role",
          role,
        ],
      ],
      { env: process.env }
    );
  }

  function saveCityAs(uid) {
    const call = shop.callAsUser(uid, "saveDeliveryCity", CAIRO_DELIVERY);
    return getErrorDetails(call);
  }

  it("grants a role to an address typed in upper case", async () => {
    const { uid, email } = await shop.createUser(null);

    await runSetRole(email.toUpperCase(), "store");

    expect(await saveCityAs(uid)).toBeNull();
  });

  it("revokes a role, and the operator's next call is refused", async () => {
    const { uid, email } = await shop.createUser("store");

    await runSetRole(email, "none");

    expect(await saveCityAs(uid)).toEqual({ code: "forbidden" });
  });

  it("prints its usage for an unknown role", async () => {
    await expect(runSetRole("a@example.com", "admin")).rejects.toMatchObject({
      code: 2,
      stderr: expect.stringContaining("--role store|moderator|editor|none"),
    });
  });

  it("names an invalid option", async () => {
    await expect(runSetRole("salma", "store")).rejects.toMatchObject({
      stderr: expect.stringContaining("Missing or invalid: --email."),
    });
  });

  it("keeps the account's other claims", async () => {
    const { auth } = shop.getServer();
    const { uid, email } = await shop.createUser(null);
    await auth.setCustomUserClaims(uid, { role: "store", isTester: true });

    await writeRoleClaim(auth, email, null);

    expect((await auth.getUser(uid)).customClaims).toEqual({ isTester: true });
  });

  it("refuses an address without an account", async () => {
    await expect(
      writeRoleClaim(shop.getServer().auth, "nobody@example.com", "store")
    ).rejects.toThrow("No account has the address nobody@example.com.");
  });

  it("refuses an unverified address", async () => {
    const { auth } = shop.getServer();
    await auth.createUser({ email: "unverified@example.com" });

    await expect(
      writeRoleClaim(auth, "unverified@example.com", "store")
    ).rejects.toThrow("is not verified");
  });
});
