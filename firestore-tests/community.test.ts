import {
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  or,
  query,
  serverTimestamp,
  setDoc,
  where,
} from "firebase/firestore/lite";

import {
  createAccessProbes,
  NO_ACCESS,
  OWNER,
  SIGNED_IN,
} from "./createAccessProbes";
import {
  isAllowed,
  OWNER_UID,
  setUpRulesEnvironment,
  USER_PATH,
} from "./setUpRulesEnvironment";

const MODERATOR = ["moderator"];
const OWNER_AND_MODERATOR = [...OWNER, ...MODERATOR];
/** Is none of the actors. */
const AUTHOR_UID = "carol";
const POST_PATH = "posts/lemons";
const COMMENT_PATH = `${POST_PATH}/comments/first`;
const createdAt = serverTimestamp();

const LIKE = {
  name: "like",
  path: `${POST_PATH}/likes/${OWNER_UID}`,
  fields: { userId: OWNER_UID, postId: "lemons", createdAt },
};
const FOLLOW = {
  name: "follow",
  path: `follows/${OWNER_UID}_${AUTHOR_UID}`,
  fields: { followerId: OWNER_UID, followeeId: AUTHOR_UID, createdAt },
};
const BLOCK = {
  name: "block",
  path: `${USER_PATH}/blockedUsers/${AUTHOR_UID}`,
  fields: { blockedUserId: AUTHOR_UID, createdAt },
};

const clients = setUpRulesEnvironment();
const { findAllowedActors, getAccessMatrix } = createAccessProbes(clients);

const storeDocument = (path, fields = {}) =>
  setDoc(doc(clients.server, path), fields);

const canOwnerWrite = ({ path, fields }, changedFields = {}) =>
  isAllowed(setDoc(doc(clients.owner, path), { ...fields, ...changedFields }));

beforeEach(() =>
  Promise.all([
    storeDocument(POST_PATH, { userId: AUTHOR_UID, hidden: false }),
    storeDocument(`profiles/${AUTHOR_UID}`),
    storeDocument(`profiles/${OWNER_UID}`),
  ])
);

describe.each([
  ["post", POST_PATH],
  ["comment", COMMENT_PATH],
])("a %s", (_name, path) => {
  test.each([
    [false, SIGNED_IN],
    [true, OWNER_AND_MODERATOR],
  ])(
    "with hidden %s is read by %j, and written by nobody",
    async (hidden, readers) => {
      const matrix = await getAccessMatrix(path, { userId: OWNER_UID, hidden });

      expect(matrix).toEqual({ ...NO_ACCESS, get: readers, list: MODERATOR });
    }
  );

  test.each([
    ["visible", where("hidden", "==", false), SIGNED_IN],
    [
      "visible or own",
      or(where("hidden", "==", false), where("userId", "==", OWNER_UID)),
      OWNER_AND_MODERATOR,
    ],
  ])(
    "is listed by a query for the %s ones",
    async (_filterName, filter, readers) => {
      const actors = await findAllowedActors(
        path,
        { userId: OWNER_UID, hidden: false },
        ({ parent }) => getDocs(query(parent, filter))
      );

      expect(actors).toEqual(readers);
    }
  );
});

test.each([COMMENT_PATH, `${POST_PATH}/likes/${AUTHOR_UID}`])(
  "under a hidden post, only its author and moderators read %s",
  async (path) => {
    await storeDocument(POST_PATH, { userId: OWNER_UID, hidden: true });

    const actors = await findAllowedActors(
      path,
      { userId: AUTHOR_UID, hidden: false },
      getDoc
    );

    expect(actors).toEqual(OWNER_AND_MODERATOR);
  }
);

describe.each([
  { ...LIKE, readers: SIGNED_IN },
  { ...FOLLOW, readers: SIGNED_IN },
  { ...BLOCK, readers: OWNER },
])("a $name", ({ readers, ...relation }) => {
  test("is written only by its owner", async () => {
    const matrix = await getAccessMatrix(relation.path, relation.fields);

    expect(matrix).toEqual({
      get: readers,
      list: readers,
      create: OWNER,
      update: OWNER,
      delete: OWNER,
    });
  });

  test.each([...Object.keys(relation.fields), "email"])(
    "is refused with another value in %s",
    async (field) => {
      expect(await canOwnerWrite(relation, { [field]: "bob" })).toBe(false);
    }
  );

  test("is refused from a deleted account", async () => {
    await storeDocument(`deletedUsers/${OWNER_UID}`);

    expect(await canOwnerWrite(relation)).toBe(false);
  });

  test("can be deleted again by a retry", async () => {
    expect(await isAllowed(deleteDoc(doc(clients.owner, relation.path)))).toBe(
      true
    );
  });
});

describe.each([LIKE, FOLLOW])("during a block, a $name", (relation) => {
  test.each([
    ["blocked user", `users/${AUTHOR_UID}/blockedUsers/${OWNER_UID}`],
    ["blocker", BLOCK.path],
  ])("by the %s is refused", async (_side, blockPath) => {
    await storeDocument(blockPath);

    expect(await canOwnerWrite(relation)).toBe(false);
  });
});

test.each([
  [
    "hidden",
    () => storeDocument(POST_PATH, { userId: AUTHOR_UID, hidden: true }),
  ],
  ["deleted", () => deleteDoc(doc(clients.server, POST_PATH))],
])("a %s post cannot be liked", async (_state, changePost) => {
  await changePost();

  expect(await canOwnerWrite(LIKE)).toBe(false);
});

test.each([
  ["themselves", OWNER_UID],
  ["an unknown user", "nobody"],
])("a user cannot follow %s", async (_description, followeeId) => {
  const path = `follows/${OWNER_UID}_${followeeId}`;

  expect(await canOwnerWrite({ ...FOLLOW, path }, { followeeId })).toBe(false);
});

test("a user cannot block themselves", async () => {
  const path = `${USER_PATH}/blockedUsers/${OWNER_UID}`;

  expect(
    await canOwnerWrite({ ...BLOCK, path }, { blockedUserId: OWNER_UID })
  ).toBe(false);
});

test("a user cannot block an id that is longer than any uid", async () => {
  const blockedUserId = "a".repeat(129);
  const path = `${USER_PATH}/blockedUsers/${blockedUserId}`;

  expect(await canOwnerWrite({ ...BLOCK, path }, { blockedUserId })).toBe(
    false
  );
});

test("only their owner lists a user's likes across posts", async () => {
  const actors = await findAllowedActors(
    LIKE.path,
    LIKE.fields,
    ({ firestore }) =>
      getDocs(
        query(
          collectionGroup(firestore, "likes"),
          where("userId", "==", OWNER_UID)
        )
      )
  );

  expect(actors).toEqual(OWNER);
});
