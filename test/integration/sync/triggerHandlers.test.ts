import { randomUUID } from "node:crypto";

import { deleteApp, initializeApp } from "firebase-admin/app";
import { type DocumentReference, getFirestore } from "firebase-admin/firestore";

import { cascadeDeletion } from "../../../functions/src/garden/cascade";
import { updateMediaReference } from "../../../functions/src/garden/updateMediaReference";
import {
  attachMedia,
  deleteUnreferencedMedia,
  readMedia,
  saveMedia,
} from "../../../functions/src/media/mediaStorage";
import {
  createIsolatedProject,
  createProjectId,
} from "../../support/createIsolatedProject";

// No trigger runs in this project, so a test can repeat and reorder events.
const projectId = createProjectId();
const app = initializeApp({ projectId }, projectId);
const firestore = getFirestore(app);
let userRef: DocumentReference;

beforeAll(() => createIsolatedProject(projectId));

beforeEach(() => {
  userRef = firestore.doc(`users/${randomUUID()}`);
});

afterAll(() => deleteApp(app));

describe("cascadeDeletion", () => {
  async function addLogs(userPlantId: string, logCount: number) {
    const batch = firestore.batch();
    for (let at = 0; at < logCount; at += 1) {
      batch.set(userRef.collection("careLogs").doc(), {
        userPlantId,
        type: "water",
        at,
        localDate: "2027-03-10",
        earliestDueDate: null,
      });
    }
    await batch.commit();
  }

  async function runCascade() {
    await cascadeDeletion(userRef, "plants", "basil");
    const logs = await userRef.collection("careLogs").get();
    return logs.docs.map((log) => log.data());
  }

  test("deletes more than one page of children, and no other plant's", async () => {
    await addLogs("basil", 201);
    await addLogs("mint", 1);
    await userRef.collection("plants").doc("basil").set({ deleted: true });

    const logs = await runCascade();

    expect(logs.filter((log) => !log.deleted)).toMatchObject([
      { userPlantId: "mint" },
    ]);
  });

  test("changes nothing when it is repeated", async () => {
    await addLogs("basil", 1);
    await userRef.collection("plants").doc("basil").set({ deleted: true });
    const logs = await runCascade();

    expect(await runCascade()).toEqual(logs);
  });

  test("keeps a child whose parent has not arrived", async () => {
    await addLogs("basil", 1);

    expect(await runCascade()).toMatchObject([{ userPlantId: "basil" }]);
  });
});

describe("updateMediaReference", () => {
  function savePhoto(ownerUid = userRef.id) {
    const bytes = Buffer.from("photo");
    return saveMedia(
      firestore,
      { full: bytes, thumbnail: bytes },
      { ownerUid, documentPath: null, unreferencedSince: 0 }
    );
  }

  /** Returns a function that delivers the event of this write. */
  async function writeAvatar(avatarUrl: string | null) {
    const before = await userRef.get();
    await userRef.set({ avatarUrl });
    const after = await userRef.get();
    return () =>
      updateMediaReference({ before, after }, "avatarUrl", userRef.id);
  }

  async function isStored(url: string) {
    return (await readMedia(firestore, { url, variant: "full" })) !== null;
  }

  test("exempts a referenced photo from the clean-up", async () => {
    const url = await savePhoto();
    const deliverAttachment = await writeAvatar(url);

    await deliverAttachment();
    await deleteUnreferencedMedia(firestore, { uploadedBefore: 1 });

    expect(await isStored(url)).toBe(true);
  });

  test("deletes a photo whose events are reordered and repeated", async () => {
    const url = await savePhoto();
    const deliverAttachment = await writeAvatar(url);
    const deliverRemoval = await writeAvatar(null);

    await deliverRemoval();
    await deliverRemoval();
    await deliverAttachment();

    expect(await isStored(url)).toBe(false);
  });

  test("keeps a photo that is referenced again before the event runs", async () => {
    const url = await savePhoto();
    await writeAvatar(url);
    const deliverRemoval = await writeAvatar(null);
    await writeAvatar(url);

    await deliverRemoval();

    expect(await isStored(url)).toBe(true);
  });

  test("keeps a photo that belongs to another of the user's documents", async () => {
    const url = await savePhoto();
    await attachMedia(firestore, {
      url,
      ownerUid: userRef.id,
      documentPath: "posts/lemons",
    });
    const deliverAttachment = await writeAvatar(url);
    const deliverRemoval = await writeAvatar(null);

    await deliverAttachment();
    await deliverRemoval();

    expect(await isStored(url)).toBe(true);
  });

  test("keeps another user's photo", async () => {
    const url = await savePhoto("bob");
    await writeAvatar(url);
    const deliverRemoval = await writeAvatar(null);

    await deliverRemoval();

    expect(await isStored(url)).toBe(true);
  });
});
