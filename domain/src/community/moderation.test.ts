import { applyReport, applyResolution } from "./moderation";

const OPEN_CASE = { status: "open", hidden: false, createdAt: 1 };

describe("applyReport", () => {
  it.each([
    [{ spam: 1 }, false],
    [{ spam: 1, other: 1 }, true],
  ])("after the reports %j sets hidden to %s", (reasonCounts, hidden) => {
    expect(
      applyReport({ ...OPEN_CASE, reasonCounts }, "spam", 2)
    ).toMatchObject({ hidden });
  });

  it("opens a dismissed case again, without its earlier reports", () => {
    const dismissedCase = {
      ...OPEN_CASE,
      status: "dismissed",
      reasonCounts: { spam: 3 },
    };

    expect(applyReport(dismissedCase, "other", 2)).toEqual({
      ...OPEN_CASE,
      reasonCounts: { other: 1 },
      createdAt: 2,
    });
  });
});

describe("applyResolution", () => {
  it.each([
    ["hide", "open", true],
    ["dismiss", "open", false],
    ["restore", "actioned", false],
    ["dismiss", "actioned", true],
  ])("%s on an %s case sets hidden to %s", (resolution, status, hidden) => {
    expect(applyResolution({ status }, resolution)).toMatchObject({ hidden });
  });
});
