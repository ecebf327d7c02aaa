import { randomUUID } from "node:crypto";

import { getErrorDetails } from "../../support/createTestServer";

import { setUpCommunity } from "./setUpCommunity";

const {
  createMember,
  createModerator,
  createNonMember,
  findDocuments,
  getRef,
  readDocument,
} = setUpCommunity();

let author;
let post;
beforeEach(async () => {
  author = await createMember();
  post = await author.createPost();
});

const findCases = () =>
  findDocuments("moderationCases", "target.postId", post.postId);

it("keeps a post visible when one user reports it three times", async () => {
  const reporter = createNonMember();
  for (const reason of ["spam", "other", "harassment"]) {
    await reporter.createReport(post, reason);
  }

  expect(await readDocument(post.path)).toMatchObject({ hidden: false });
  expect(
    await findDocuments("reports", "reporterId", reporter.uid)
  ).toHaveLength(1);
});

it("hides a post that three users report at the same time", async () => {
  await Promise.all(
    ["spam", "spam", "other"].map((reason) =>
      createNonMember().createReport(post, reason)
    )
  );

  expect(await readDocument(post.path)).toMatchObject({ hidden: true });
});

it("groups a post's reports in one case, with its content and reasons", async () => {
  await createNonMember().createReport(post, "spam");
  await createNonMember().createReport(post, "other");

  expect(await findCases()).toMatchObject([
    {
      userId: author.uid,
      text: "Lemons",
      photos: [post.request.photos[0].url],
      reasonCounts: { spam: 1, other: 1 },
      status: "open",
      hidden: false,
    },
  ]);
});

it("hides a comment, and not its post, after three reports", async () => {
  const comment = await author.createComment(post);
  for (let index = 0; index < 3; index += 1) {
    await createNonMember().createReport(comment);
  }

  expect(await readDocument(comment.path)).toMatchObject({ hidden: true });
  expect(await readDocument(post.path)).toMatchObject({ hidden: false });
});

it("refuses a report on the caller's own post", async () => {
  expect(await getErrorDetails(author.createReport(post))).toEqual({
    code: "reportOwnContent",
  });
});

it("refuses the 31st report in an hour", async () => {
  const reporter = createNonMember();
  for (let index = 0; index < 30; index += 1) {
    await reporter.createReport(post);
  }

  expect(await getErrorDetails(reporter.createReport(post))).toMatchObject({
    code: "rateLimited",
  });
});

it("deletes the cases of a deleted post and of its comments", async () => {
  await createNonMember().createReport(post);
  await createNonMember().createReport(await author.createComment(post));

  await author.callFunction("deletePost", post.request);

  expect(await findCases()).toEqual([]);
});

it("deletes the case of a deleted comment", async () => {
  const comment = await author.createComment(post);
  await createNonMember().createReport(comment);

  await author.callFunction("deleteComment", comment.request);

  expect(await findCases()).toEqual([]);
});

describe("an assistant's answer", () => {
  const MESSAGE = { text: "Water it daily.", questionText: "And a cactus?" };
  let answer;

  beforeEach(async () => {
    const messageId = randomUUID();
    await getRef(`users/${author.uid}/assistantMessages/${messageId}`).set(
      MESSAGE
    );
    answer = { target: { type: "assistantAnswer", messageId } };
  });

  it("is copied into its case with the question", async () => {
    await author.createReport(answer, "incorrect");

    expect(
      await findDocuments("moderationCases", "userId", author.uid)
    ).toMatchObject([MESSAGE]);
  });

  it("cannot be reported from another user's chat", async () => {
    expect(
      await getErrorDetails(createNonMember().createReport(answer))
    ).toEqual({ code: "contentUnavailable" });
  });

  it.each([
    ["dismiss", null],
    ["hide", { code: "invalidInput", field: "resolution" }],
  ])(
    "answers the resolution %s with the error %j",
    async (resolution, expectedDetails) => {
      await author.createReport(answer);
      const [{ id: caseId }] = await findDocuments(
        "moderationCases",
        "userId",
        author.uid
      );
      const moderator = await createModerator();

      const call = moderator.callFunction("resolveReports", {
        actionId: randomUUID(),
        caseId,
        resolution,
      });

      expect(await getErrorDetails(call)).toEqual(expectedDetails);
    }
  );
});
