import { buildSignInMail } from "./buildSignInMail";

const REQUEST = { email: "salma@example.com", code: "012345" };
const ARABIC_HEADING = "رمز الدخول إلى غرسة";
const ENGLISH_HEADING = "Your Gharsa sign-in code";

describe.each([
  ["ar", ARABIC_HEADING, ENGLISH_HEADING],
  ["en", ENGLISH_HEADING, ARABIC_HEADING],
] as const)(
  "buildSignInMail in %s",
  (language, firstHeading, secondHeading) => {
    const mail = buildSignInMail({ ...REQUEST, language });

    it("puts the code in the subject", () => {
      expect(mail.subject).toBe(`${firstHeading}: 012345`);
    });

    it.each(["text", "html"] as const)(
      "has that language, the code, then the other language in its %s",
      (part) => {
        expect(mail[part]).toMatch(
          new RegExp(`${firstHeading}.*012345.*${secondHeading}`, "s")
        );
      }
    );
  }
);
