import { screen } from "@testing-library/react-native";

import { BackendError } from "@/helpers/errors/BackendError";
import { fillField, pressControl, pullToRefresh } from "@/test-utils";
import {
  buildComment,
  buildPost,
  NO_CONNECTION_MESSAGE,
  rejectAsUnreachable,
  renderAllPosts,
} from "@/test-utils/communityFixtures";

const POST = buildPost();

async function openPost(initialData = {}) {
  const { backend } = await renderAllPosts({ posts: [POST], ...initialData });
  const { data } = backend.communityRemote;
  backend.callables.createComment = jest.fn(({ commentId, text }) => {
    data.comments = [
      buildComment(POST.id, { id: commentId, text, userId: "salma" }),
    ];
    return null;
  });
  await pressControl("Three lemons");
  return {
    data,
    remote: backend.communityRemote,
    callables: backend.callables,
  };
}

async function sendComment(text: string) {
  await fillField("Add a comment", text);
  await pressControl("Send comment");
}

describe("a new comment", () => {
  it("is listed and counted", async () => {
    await openPost();

    await sendComment("Well done");

    expect(await screen.findByText("Well done")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "1 comment" })).toBeOnTheScreen();
  });

  it("leaves an empty field", async () => {
    await openPost();

    await sendComment("Well done");

    expect(screen.getByLabelText("Add a comment")).toHaveDisplayValue("");
  });

  it("is retried with the same text and id after a failure", async () => {
    const { callables } = await openPost();
    callables.createComment.mockImplementationOnce(rejectAsUnreachable);
    await sendComment("Well done");
    expect(screen.getByText(NO_CONNECTION_MESSAGE)).toBeOnTheScreen();

    await pressControl("Send comment");

    const [firstCall, secondCall] = callables.createComment.mock.calls;
    expect(secondCall).toEqual(firstCall);
  });

  it("is sent once the community rules are accepted", async () => {
    const { callables } = await openPost();
    callables.acceptCommunityRules = () => null;
    callables.createComment.mockRejectedValueOnce(
      new BackendError({ code: "rulesNotAccepted" })
    );
    await sendComment("Well done");

    await pressControl("I agree");

    expect(await screen.findByText("Well done")).toBeOnTheScreen();
  });

  it("is refused past 300 characters", async () => {
    await openPost();

    await sendComment("a".repeat(301));

    expect(screen.getByText("Use at most 300 characters.")).toBeOnTheScreen();
  });

  it("is not discarded without a confirmation", async () => {
    await openPost();
    await fillField("Add a comment", "Well");

    await pressControl("Back");

    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });
});

it("shows the feed's post although it cannot be fetched again", async () => {
  const { backend } = await renderAllPosts({ posts: [POST] });
  backend.communityRemote.fetchPost = rejectAsUnreachable;

  await pressControl("Three lemons");

  expect(screen.getByRole("heading", { name: "Comments" })).toBeOnTheScreen();
  expect(screen.getByText("Three lemons")).toBeOnTheScreen();
});

it("skips a page of a blocked gardener's comments", async () => {
  await openPost({
    blockedIds: ["omar"],
    comments: [
      ...Array.from({ length: 20 }, () => buildComment(POST.id)),
      buildComment(POST.id, { userId: "nour", text: "Thanks", createdAt: 1 }),
    ],
  });

  expect(await screen.findByText("Thanks")).toBeOnTheScreen();
  expect(screen.queryByText("Lovely")).not.toBeOnTheScreen();
});

it("reports a comment", async () => {
  const comment = buildComment(POST.id);
  const { callables } = await openPost({ comments: [comment] });
  callables.createReport = jest.fn(() => null);

  await pressControl("Options for the comment by Omar");
  await pressControl("Report comment");
  await pressControl("Harassment or hate", "radio");
  await pressControl("Send report");

  expect(callables.createReport).toHaveBeenCalledWith({
    target: { type: "comment", postId: POST.id, commentId: comment.id },
    reason: "harassment",
  });
});

it("removes the viewer's deleted comment, although the refetch fails", async () => {
  const { callables, remote } = await openPost({
    comments: [buildComment(POST.id, { userId: "salma" })],
  });
  callables.deleteComment = () => null;
  remote.fetchComments = rejectAsUnreachable;

  await pressControl("Options for the comment by Salma");
  await pressControl("Delete comment");
  await pressControl("Delete");

  expect(await screen.findByText("No comments yet")).toBeOnTheScreen();
});

it("returns to the feed after the viewer deletes their post", async () => {
  const { callables, data } = await openPost({
    posts: [{ ...POST, userId: "salma" }],
  });
  callables.deletePost = () => (data.posts = []);

  await pressControl("Options for the post by Salma");
  await pressControl("Delete post");
  await pressControl("Delete");

  expect(await screen.findByText("No posts yet")).toBeOnTheScreen();
});

it("says that a deleted post is unavailable", async () => {
  const { data } = await openPost();
  data.posts = [];

  await pullToRefresh();

  expect(screen.getByText("This post is not available")).toBeOnTheScreen();
});
