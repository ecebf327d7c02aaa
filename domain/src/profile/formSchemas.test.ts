import { getFieldErrors } from "../test-utils/getFieldErrors";

import { displayNameFormSchema } from "./formSchemas";

describe("displayNameFormSchema", () => {
  it("cleans the name", () => {
    expect(
      displayNameFormSchema.parse({ displayName: "\u200F منى  علي " })
    ).toEqual({ displayName: "منى علي" });
  });

  it.each([
    ["spaces only", "   ", "displayNameTooShort"],
    ["one letter", "M", "displayNameTooShort"],
    ["31 letters", "m".repeat(31), "displayNameTooLong"],
    ["32 UTF-16 units of emoji", "🌱".repeat(16), "displayNameTooLong"],
  ])("refuses %s", (_description, displayName, expected) => {
    expect(getFieldErrors(displayNameFormSchema, { displayName })).toEqual({
      displayName: expected,
    });
  });
});
