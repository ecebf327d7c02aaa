import { createEditorFunctions } from "../../../functions/src/editor/createEditorFunctions";
import {
  createTestServer,
  getErrorDetails,
  runCallable,
  type TestServer,
} from "../../support/createTestServer";

export const EDITOR_UID = "tariq";

const CONTENT_COLLECTIONS = [
  "badges",
  "catalogPlants",
  "dailyTips",
  "importedContent",
];

/** One in-process server for a test file. Each test starts without imported content. */
export function setUpEditor() {
  let server: TestServer;

  /** Resolves with the refusal's details, or with null after a save. */
  function createSaveFunction(name: string) {
    return (content, expected = null) =>
      getErrorDetails(
        runCallable(
          createEditorFunctions(server)[name],
          { content, expected },
          { uid: EDITOR_UID }
        )
      );
  }

  beforeAll(async () => {
    server = createTestServer();
    await server.createUser("editor", EDITOR_UID);
  });
  afterEach(async () => {
    const snapshots = await Promise.all(
      CONTENT_COLLECTIONS.map((path) =>
        server.firestore.collection(path).select().get()
      )
    );
    await Promise.all(
      snapshots.flatMap(({ docs }) => docs.map(({ ref }) => ref.delete()))
    );
  });
  afterAll(() => server.closeConnections());

  return {
    getFirestore: () => server.firestore,
    savePlant: createSaveFunction("saveCatalogPlant"),
    saveTip: createSaveFunction("saveDailyTip"),
    saveBadge: createSaveFunction("saveBadge"),
    async readContent(path: string) {
      const snapshot = await server.firestore.doc(path).get();
      return snapshot.exists ? { ...snapshot.data(), id: snapshot.id } : null;
    },
  };
}
