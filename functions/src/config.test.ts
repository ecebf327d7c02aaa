import { parseConfig } from "./config";

const SETTINGS = {
  SMTP_URL: "smtps://user:password@mail.example.com",
  SIGN_IN_CODE_SECRET: "s".repeat(32),
  MAIL_FROM: "Gharsa <no-reply@example.com>",
};

describe("parseConfig", () => {
  it.each([undefined, ""])("has no weather address when it is %j", (url) => {
    expect(parseConfig({ ...SETTINGS, WEATHER_API_URL: url })).toEqual(
      SETTINGS
    );
  });

  it.each(Object.keys(SETTINGS))("names a missing %s", (name) => {
    expect(() => parseConfig({ ...SETTINGS, [name]: undefined })).toThrow(name);
  });

  it('reads the model key "none" as no key', () => {
    expect(parseConfig({ ...SETTINGS, ASSISTANT_MODEL_KEY: "none\n" })).toEqual(
      SETTINGS
    );
  });

  it("requires a model name with a model address", () => {
    const ASSISTANT_MODEL_URL = "https://model.example.com/v1/chat/completions";

    expect(() => parseConfig({ ...SETTINGS, ASSISTANT_MODEL_URL })).toThrow(
      "ASSISTANT_MODEL_NAME"
    );
  });

  it.each([
    ["SMTP_URL", "https://mail.example.com"],
    ["SIGN_IN_CODE_SECRET", "too-short"],
    ["MAIL_FROM", "Gharsa"],
    ["WEATHER_API_URL", "weather.example.com"],
    ["ASSISTANT_MODEL_URL", "model.example.com"],
  ])("names an invalid %s without quoting its value", (name, value) => {
    const parseSettings = () => parseConfig({ ...SETTINGS, [name]: value });

    expect(parseSettings).toThrow(name);
    expect(parseSettings).not.toThrow(value);
  });
});
