import { getErrorDetails } from "../../support/createTestServer";

import { setUpCommunity } from "./setUpCommunity";

const { createMember, createNonMember, findDocuments, getRef, readDocument } =
  setUpCommunity();

let author;
let reader;
let post;
beforeEach(async () => {
  [author, reader] = await Promise.all([createMember(), createMember()]);
  post = await author.createPost();
});

describe("createComment", () => {
  it("makes one comment from a retried request", async () => {
    const { request } = await reader.createComment(post);
    await reader.createComment(post, request);

    expect(
      await findDocuments(`${post.path}/comments`, "userId", reader.uid)
    ).toMatchObject([{ text: "Lovely", hidden: false }]);
  });

  it("stores a text that a length limit cut inside an emoji", async () => {
    const { path } = await reader.createComment(post, {
      text: "Lovely 🌱🌱".slice(0, -1),
    });

    expect(await readDocument(path)).toMatchObject({ text: "Lovely 🌱" });
  });

  it("refuses a user who has not accepted the rules", async () => {
    expect(
      await getErrorDetails(createNonMember().createComment(post))
    ).toEqual({
      code: "rulesNotAccepted",
    });
  });

  it("refuses a user whom the post's author has blocked", async () => {
    await getRef(`users/${author.uid}/blockedUsers/${reader.uid}`).set({});

    expect(await getErrorDetails(reader.createComment(post))).toEqual({
      code: "commentRefused",
    });
  });

  it.each([
    ["hidden", (postRef) => postRef.update({ hidden: true })],
    ["deleted", (postRef) => postRef.delete()],
  ])("refuses a %s post", async (_state, changePost) => {
    await changePost(getRef(post.path));

    expect(await getErrorDetails(reader.createComment(post))).toEqual({
      code: "contentUnavailable",
    });
  });

  it("refuses 301 characters", async () => {
    const text = "a".repeat(301);

    expect(await getErrorDetails(reader.createComment(post, { text }))).toEqual(
      { code: "invalidInput", field: "text" }
    );
  });
});

describe("deleteComment", () => {
  it("deletes the caller's comment", async () => {
    const { path, request } = await reader.createComment(post);

    await reader.callFunction("deleteComment", request);

    expect(await readDocument(path)).toBeUndefined();
  });

  it("is safe to repeat", async () => {
    const { request } = await reader.createComment(post);
    await reader.callFunction("deleteComment", request);

    expect(await reader.callFunction("deleteComment", request)).toBeNull();
  });

  it("refuses another user", async () => {
    const { request } = await reader.createComment(post);

    expect(
      await getErrorDetails(author.callFunction("deleteComment", request))
    ).toEqual({ code: "forbidden" });
  });
});
