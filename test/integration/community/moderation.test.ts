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

let moderator;
let author;
let post;
beforeAll(async () => {
  moderator = await createModerator();
});
beforeEach(async () => {
  author = await createMember();
  post = await author.createPost();
});

const isPostHidden = async () => (await readDocument(post.path)).hidden;
const findActions = () =>
  findDocuments("moderationActions", "userId", author.uid);

describe("resolveReports", () => {
  async function reportPost(reporterCount) {
    const reporters = Array.from({ length: reporterCount }, () =>
      createNonMember()
    );
    for (const reporter of reporters) await reporter.createReport(post);
    return reporters;
  }

  async function resolveCase(resolution, { actionId = randomUUID() } = {}) {
    const [{ id: caseId }] = await findDocuments(
      "moderationCases",
      "userId",
      author.uid
    );
    return moderator.callFunction("resolveReports", {
      actionId,
      caseId,
      resolution,
    });
  }

  async function listReportStatuses() {
    const reports = await findDocuments(
      "reports",
      "target.postId",
      post.postId
    );
    return reports.map(({ status }) => status);
  }

  it.each([
    ["hide", 1, true, "actioned"],
    ["dismiss", 2, false, "dismissed"],
    ["restore", 3, false, "dismissed"],
  ])(
    "%s, after %d reports, sets hidden to %s and the reports to %s",
    async (resolution, reportCount, hidden, status) => {
      await reportPost(reportCount);

      await resolveCase(resolution);

      expect(await isPostHidden()).toBe(hidden);
      expect(await listReportStatuses()).toEqual(
        Array(reportCount).fill(status)
      );
    }
  );

  it("does not let the same three users hide a restored post", async () => {
    const reporters = await reportPost(3);
    await resolveCase("restore");

    for (const reporter of reporters) await reporter.createReport(post);

    expect(await isPostHidden()).toBe(false);
  });

  it("lets three other users hide a restored post", async () => {
    await reportPost(3);
    await resolveCase("restore");

    await reportPost(3);

    expect(await isPostHidden()).toBe(true);
  });

  it("records who made the action", async () => {
    await reportPost(1);

    await resolveCase("hide");

    expect(await findActions()).toMatchObject([
      { action: "hide", moderatorId: moderator.uid },
    ]);
  });

  it("ignores a retry that arrives after a later action", async () => {
    const actionId = randomUUID();
    await reportPost(1);
    await resolveCase("hide", { actionId });
    await resolveCase("restore");

    await resolveCase("hide", { actionId });

    expect(await isPostHidden()).toBe(false);
  });
});

describe("a moderator's own content", () => {
  async function dismissOwnCase({ uid, callFunction }) {
    const [{ id: caseId }] = await findDocuments(
      "moderationCases",
      "userId",
      uid
    );
    const request = { actionId: randomUUID(), caseId, resolution: "dismiss" };
    return getErrorDetails(callFunction("resolveReports", request));
  }

  it.each([
    ["post", (user) => user.createPost()],
    ["comment", (user) => user.createComment(post)],
  ])("needs another moderator if it is a %s", async (_type, createContent) => {
    const reportedModerator = await createModerator();
    await reportedModerator.callFunction("acceptCommunityRules", {});
    await createNonMember().createReport(
      await createContent(reportedModerator)
    );

    expect(await dismissOwnCase(reportedModerator)).toEqual({
      code: "forbidden",
    });
  });

  it("does not include an assistant's answer that they reported", async () => {
    const reporter = await createModerator();
    const target = { type: "assistantAnswer", messageId: randomUUID() };
    await getRef(
      `users/${reporter.uid}/assistantMessages/${target.messageId}`
    ).set({ text: "Water it daily." });
    await reporter.createReport({ target });

    expect(await dismissOwnCase(reporter)).toBeNull();
  });
});

describe("setSuspension", () => {
  function setSuspension(isSuspended, { userId = author.uid } = {}) {
    return moderator.callFunction("setSuspension", {
      actionId: randomUUID(),
      userId,
      isSuspended,
    });
  }

  it.each([
    ["posts", () => author.createPost()],
    ["comments", () => author.createComment(post)],
  ])("stops the author's %s", async (_content, createContent) => {
    await setSuspension(true);

    expect(await getErrorDetails(createContent())).toEqual({
      code: "postingSuspended",
    });
  });

  it("lets the author post again once it is lifted", async () => {
    await setSuspension(true);
    await setSuspension(false);

    expect(await getErrorDetails(author.createPost())).toBeNull();
  });

  it("records who made the action", async () => {
    await setSuspension(true);

    expect(await findActions()).toMatchObject([
      { action: "suspend", moderatorId: moderator.uid },
    ]);
  });

  it("does not let a moderator lift their own suspension", async () => {
    const call = setSuspension(false, { userId: moderator.uid });

    expect(await getErrorDetails(call)).toEqual({ code: "forbidden" });
  });
});
