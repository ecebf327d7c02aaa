import { BackendError } from "@/helpers/errors/BackendError";
import {
  bringAppToForeground,
  prepareSignedInPhone,
  renderApp,
  TEST_ACCOUNT,
} from "@/test-utils";

import { selectStaffRole } from "../profile/profileSlice";
import { openSession } from "../session/openSession";

import { selectIsAuthenticated } from "./syncSlice";
import { syncWithBackend } from "./syncThunks";

it("refreshes the ID token when the app returns to the foreground", async () => {
  const { backend } = await renderApp();
  backend.auth.refreshRole.mockClear();

  await bringAppToForeground();

  expect(backend.auth.refreshRole).toHaveBeenCalledTimes(1);
});

describe("a moderator's sync", () => {
  let refreshRole;
  let session;

  async function getStateAfterSync() {
    await session.store.dispatch(syncWithBackend());
    return session.store.getState();
  }

  beforeEach(async () => {
    const services = await prepareSignedInPhone();
    refreshRole = services.backend.auth.refreshRole;
    refreshRole.mockResolvedValue("moderator");
    session = await openSession(services, TEST_ACCOUNT);
    await getStateAfterSync();
  });

  afterEach(() => session.closeSession());

  it.each(["editor", null])("applies the changed role %s", async (role) => {
    refreshRole.mockResolvedValue(role);

    expect(selectStaffRole(await getStateAfterSync())).toBe(role);
  });

  it("keeps the role if Auth is unreachable", async () => {
    refreshRole.mockRejectedValue(new BackendError({ code: "unreachable" }));

    expect(selectStaffRole(await getStateAfterSync())).toBe("moderator");
  });

  it("does not sign out on the error unauthenticated", async () => {
    refreshRole.mockRejectedValue(
      new BackendError({ code: "unauthenticated" })
    );

    expect(selectIsAuthenticated(await getStateAfterSync())).toBe(true);
  });
});
