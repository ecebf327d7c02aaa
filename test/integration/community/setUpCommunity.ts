import { randomUUID } from "node:crypto";

import { createCommunityFunctions } from "../../../functions/src/community/createCommunityFunctions";
import { readMedia } from "../../../functions/src/media/mediaStorage";
import { createTestServer, runCallable } from "../../support/createTestServer";
import { storePhoto } from "../../support/storedPhotos";

/** The community's functions in this process, on a project without triggers. */
export function setUpCommunity() {
  let server;
  let functions;

  beforeAll(() => {
    server = createTestServer();
    functions = createCommunityFunctions(server);
  });
  afterAll(() => server.closeConnections());

  const getRef = (path) => server.firestore.doc(path);

  function createNonMember(uid = randomUUID()) {
    const callFunction = (name, data) =>
      runCallable(functions[name], data, { uid });
    const uploadPhoto = (documentPath = null) =>
      storePhoto(server.firestore, uid, documentPath);

    return {
      uid,
      callFunction,
      uploadPhoto,
      async createPost(fields = {}) {
        const request = {
          postId: randomUUID(),
          photos: fields.photos ?? [{ url: await uploadPhoto() }],
          caption: "Lemons",
          challengeId: null,
          ...fields,
        };
        await callFunction("createPost", request);
        const { postId } = request;
        return {
          postId,
          request,
          path: `posts/${postId}`,
          target: { type: "post", postId },
        };
      },
      async createComment({ postId }, fields = {}) {
        const request = {
          postId,
          commentId: randomUUID(),
          text: "Lovely",
          ...fields,
        };
        await callFunction("createComment", request);
        const { commentId } = request;
        return {
          request,
          path: `posts/${postId}/comments/${commentId}`,
          target: { type: "comment", postId, commentId },
        };
      },
      createReport: ({ target }, reason = "spam") =>
        callFunction("createReport", { target, reason }),
    };
  }

  return {
    getRef,
    createNonMember,
    getServer: () => server,
    readDocument: (path) => server.readDocument(path),
    readPhoto: (url) => readMedia(server.firestore, { url, variant: "full" }),

    async findDocuments(path, field, value) {
      const { docs } = await server.firestore
        .collection(path)
        .where(field, "==", value)
        .get();
      return docs.map((snapshot) => ({ ...snapshot.data(), id: snapshot.id }));
    },

    /** A user who has accepted the community rules. */
    async createMember() {
      const member = createNonMember();
      await Promise.all([
        getRef(`users/${member.uid}`).set({ displayName: "Nour" }),
        member.callFunction("acceptCommunityRules", {}),
      ]);
      return member;
    },

    async createModerator() {
      const { uid } = await server.createUser("moderator");
      return createNonMember(uid);
    },

    /** Runs `writeDocument`, and returns a function that delivers its event. */
    async recordEvent(triggerName, { path, params }, writeDocument) {
      const before = await getRef(path).get();
      await writeDocument(getRef(path));
      const after = await getRef(path).get();
      const data = triggerName.endsWith("Created") ? after : { before, after };
      return () => functions[triggerName].run({ data, params });
    },
  };
}
