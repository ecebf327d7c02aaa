import { listStoredUids } from "@/helpers/settings/userSettings";
import {
  renderApp,
  restartApp,
  runExternalEvent,
  TEST_ACCOUNT,
} from "@/test-utils";

const DATABASE_FILE_NAME = `garden-${TEST_ACCOUNT.uid}.db`;

function reportTestAccountDeleted({ uid }) {
  return { isDeleted: uid === TEST_ACCOUNT.uid };
}

describe("a phone that Auth signs out", () => {
  it("erases a deleted account", async () => {
    const { backend, openSqlConnection } = await renderApp();
    backend.callables.getDeletionStatus = reportTestAccountDeleted;

    await runExternalEvent(backend.auth.signOut);

    expect(openSqlConnection.listFileNames()).toEqual([]);
    expect(await listStoredUids()).toEqual([]);
  });

  it("keeps a live account", async () => {
    const { backend, openSqlConnection } = await renderApp();
    backend.callables.getDeletionStatus = () => ({ isDeleted: false });

    await runExternalEvent(backend.auth.signOut);

    expect(openSqlConnection.listFileNames()).toEqual([DATABASE_FILE_NAME]);
  });

  it("keeps the account if the server is unreachable", async () => {
    const { backend, openSqlConnection } = await renderApp();

    await runExternalEvent(backend.auth.signOut);

    expect(openSqlConnection.listFileNames()).toEqual([DATABASE_FILE_NAME]);
  });
});

it("erases an account deleted after its sign-out when another signs in", async () => {
  const { backend, openSqlConnection } = await renderApp();
  await runExternalEvent(backend.auth.signOut);
  backend.callables.getDeletionStatus = reportTestAccountDeleted;

  await runExternalEvent(() => backend.auth.signIn("omar"));

  expect(openSqlConnection.listFileNames()).toEqual(["garden-omar.db"]);
});

it("erases an account deleted after its sign-out at the next launch", async () => {
  const services = await renderApp();
  await runExternalEvent(services.backend.auth.signOut);
  services.backend.callables.getDeletionStatus = reportTestAccountDeleted;

  await restartApp(services);

  expect(services.openSqlConnection.listFileNames()).toEqual([]);
});
