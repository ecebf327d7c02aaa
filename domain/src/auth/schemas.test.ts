import { emailSchema, signInCodeSchema } from "./schemas";

describe("emailSchema", () => {
  it.each([
    ["spaces and capitals", "  Mona7@Example.com "],
    ["pasted direction marks", "\u202A mona7@example.com\u202C\u200F"],
    ["Arabic digits", "mona٧@example.com"],
  ])("normalizes %s", (_description, text) => {
    expect(emailSchema.parse(text)).toBe("mona7@example.com");
  });

  it.each(["", "mona", "mona@example", "mo na@example.com"])(
    "refuses %j",
    (text) => {
      expect(emailSchema.safeParse(text).error?.issues).toMatchObject([
        { message: "emailInvalid" },
      ]);
    }
  );

  it("refuses an unpaired surrogate without throwing", () => {
    expect(emailSchema.safeParse("\uD83C@example.com").success).toBe(false);
  });
});

describe("signInCodeSchema", () => {
  it.each(["١٢٣٤٥٦", "۱۲۳۴۵۶", "123 456", "123-456", "\u2066123456\u2069"])(
    "reads %j as 123456",
    (text) => {
      expect(signInCodeSchema.parse(text)).toBe("123456");
    }
  );

  it.each(["", "12345", "1234567", "12345a"])("refuses %j", (text) => {
    expect(signInCodeSchema.safeParse(text).error?.issues).toMatchObject([
      { message: "codeInvalid" },
    ]);
  });
});
