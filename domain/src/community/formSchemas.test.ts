import { getFieldErrors } from "../test-utils/getFieldErrors";

import { communityRequestSchemas } from "./callables";
import { commentFormSchema } from "./formSchemas";

const buildPhotos = (digits) =>
  digits.map((digit) => ({ url: `/serveMedia/${String(digit).repeat(32)}` }));

const POST_REQUEST = {
  postId: "c0000000-0000-4000-8000-000000000000",
  photos: buildPhotos([1, 2, 3, 4]),
  caption: "a".repeat(500),
  challengeId: null,
};

describe("a post request", () => {
  it("accepts four photos and 500 characters", () => {
    expect(
      getFieldErrors(communityRequestSchemas.createPost, POST_REQUEST)
    ).toEqual({});
  });

  it.each([
    ["no photo", "photos", []],
    ["five photos", "photos", buildPhotos([1, 2, 3, 4, 5])],
    ["one photo twice", "photos", buildPhotos([1, 1])],
    ["501 characters", "caption", "a".repeat(501)],
  ])("is refused with %s", (_description, field, value) => {
    const errors = getFieldErrors(communityRequestSchemas.createPost, {
      ...POST_REQUEST,
      [field]: value,
    });

    expect(Object.keys(errors)).toEqual([field]);
  });
});

describe("a comment", () => {
  it.each([
    ["\u200F جميل \u200E", "جميل"],
    ["One\n\n \n\nTwo\nThree", "One\n\nTwo\nThree"],
  ])("typed as %j is stored as %j", (text, expectedText) => {
    expect(commentFormSchema.parse({ text })).toEqual({ text: expectedText });
  });

  it.each([
    ["commentRequired", " \u200B\n"],
    ["commentTooLong", "a".repeat(301)],
  ])("can be refused with %s", (message, text) => {
    expect(getFieldErrors(commentFormSchema, { text })).toEqual({
      text: message,
    });
  });
});

it("refuses a messageId that names another path", () => {
  const errors = getFieldErrors(communityRequestSchemas.createReport, {
    target: { type: "assistantAnswer", messageId: "a/b/c" },
    reason: "other",
  });

  expect(Object.keys(errors)).toEqual(["target.messageId"]);
});
