import { setUpCommunity } from "./setUpCommunity";

const {
  createMember,
  createNonMember,
  getRef,
  readDocument,
  readPhoto,
  recordEvent,
} = setUpCommunity();

let author;
let reader;
beforeEach(async () => {
  author = await createMember();
  reader = createNonMember();
});

const deleteDocument = (ref) => ref.delete();
const readProfile = ({ uid }) => readDocument(`profiles/${uid}`);

async function deliverTwiceInReverse(events) {
  for (const deliverEvent of [...events, ...events].reverse()) {
    await deliverEvent();
  }
}

function recordFollow(
  { uid: followerId },
  { uid: followeeId },
  writeDocument = (ref) => ref.set({ followerId, followeeId })
) {
  return recordEvent(
    "onFollowWritten",
    { path: `follows/${followerId}_${followeeId}` },
    writeDocument
  );
}

function recordLike(
  { path, postId },
  uid,
  writeDocument = (ref) => ref.set({})
) {
  return recordEvent(
    "onLikeWritten",
    { path: `${path}/likes/${uid}`, params: { postId } },
    writeDocument
  );
}

function recordUserUpdate({ uid }, fields) {
  return recordEvent(
    "onUserIdentityWritten",
    { path: `users/${uid}`, params: { uid } },
    (ref) => ref.update(fields)
  );
}

describe("with repeated and reversed events", () => {
  it("likeCount is the number of likes", async () => {
    const post = await author.createPost();

    await deliverTwiceInReverse([
      await recordLike(post, "first"),
      await recordLike(post, "second"),
      await recordLike(post, "first", deleteDocument),
    ]);

    expect(await readDocument(post.path)).toMatchObject({ likeCount: 1 });
  });

  it("commentCount is the number of visible comments", async () => {
    const { path, postId } = await author.createPost();
    const recordComment = (id, hidden) =>
      recordEvent(
        "onCommentWritten",
        { path: `${path}/comments/${id}`, params: { postId } },
        (ref) => ref.set({ hidden })
      );

    await deliverTwiceInReverse([
      await recordComment("first", false),
      await recordComment("second", false),
      await recordComment("first", true),
    ]);

    expect(await readDocument(path)).toMatchObject({ commentCount: 1 });
  });

  it("postCount is the number of visible posts", async () => {
    await author.createPost();

    await deliverTwiceInReverse([
      await recordEvent(
        "onPostVisibilityWritten",
        await author.createPost(),
        deleteDocument
      ),
      await recordEvent(
        "onPostVisibilityWritten",
        await author.createPost(),
        (ref) => ref.update({ hidden: true })
      ),
    ]);

    expect(await readProfile(author)).toEqual({ postCount: 1 });
  });

  it("the follow counts are the numbers of follows", async () => {
    const formerFollower = createNonMember();

    await deliverTwiceInReverse([
      await recordFollow(reader, author),
      await recordFollow(formerFollower, author),
      await recordFollow(formerFollower, author, deleteDocument),
    ]);

    expect(
      await Promise.all([author, reader, formerFollower].map(readProfile))
    ).toEqual([
      { followerCount: 1 },
      { followingCount: 1 },
      { followingCount: 0 },
    ]);
  });

  it("the public name is the latest one", async () => {
    await deliverTwiceInReverse([
      await recordUserUpdate(author, { displayName: "Earlier" }),
      await recordUserUpdate(author, { displayName: "Latest" }),
    ]);

    expect(await readProfile(author)).toMatchObject({ displayName: "Latest" });
  });
});

it("adds only the name and the avatar to a public profile", async () => {
  const avatarUrl = await author.uploadPhoto();
  await getRef(`profiles/${author.uid}`).set({ points: 7 });
  const deliverEvent = await recordUserUpdate(author, {
    avatarUrl,
    email: "nour@example.com",
    location: { lat: 30, lon: 31.2 },
    pushToken: "token",
  });

  await deliverEvent();

  expect(await readProfile(author)).toEqual({
    displayName: "Nour",
    avatarUrl,
    points: 7,
  });
});

it("publishes a name without its direction overrides and line breaks", async () => {
  const deliverEvent = await recordUserUpdate(author, {
    displayName: "\u202ENour\n\nAli",
  });

  await deliverEvent();

  expect(await readProfile(author)).toMatchObject({ displayName: "Nour Ali" });
});

it("does not recreate the profile of a deleted account", async () => {
  const events = [
    await recordUserUpdate(author, { displayName: "Gone" }),
    await recordFollow(reader, author),
  ];
  await getRef(`deletedUsers/${author.uid}`).set({});

  await deliverTwiceInReverse(events);

  expect(await readProfile(author)).toBeUndefined();
});

it("does not recreate a deleted post for a late like", async () => {
  const post = await author.createPost();
  const deliverEvent = await recordLike(post, reader.uid);
  await author.callFunction("deletePost", post.request);

  await deliverEvent();

  expect(await readDocument(post.path)).toBeUndefined();
});

it("completes a deletion that stopped after the post's document", async () => {
  const post = await author.createPost();
  const comment = await author.createComment(post);
  const deliverEvent = await recordEvent(
    "onPostVisibilityWritten",
    post,
    deleteDocument
  );

  await deliverEvent();

  expect(await readDocument(comment.path)).toBeUndefined();
  expect(await readPhoto(post.request.photos[0].url)).toBeNull();
});

describe("a block", () => {
  function recordBlock() {
    return recordEvent(
      "onBlockCreated",
      {
        path: `users/${author.uid}/blockedUsers/${reader.uid}`,
        params: { uid: author.uid, blockedUserId: reader.uid },
      },
      (ref) => ref.set({})
    );
  }

  const readFollow = (follower, followee) =>
    readDocument(`follows/${follower.uid}_${followee.uid}`);

  it("ends the follows in both directions", async () => {
    await recordFollow(author, reader);
    await recordFollow(reader, author);
    const deliverEvent = await recordBlock();

    await deliverEvent();

    expect(await readFollow(author, reader)).toBeUndefined();
    expect(await readFollow(reader, author)).toBeUndefined();
  });

  it("keeps a follow made after the unblock, if its event is late", async () => {
    const deliverEvent = await recordBlock();
    await getRef(`users/${author.uid}/blockedUsers/${reader.uid}`).delete();
    await recordFollow(author, reader);

    await deliverEvent();

    expect(await readFollow(author, reader)).toBeDefined();
  });
});
