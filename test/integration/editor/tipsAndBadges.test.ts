import { buildDailyTip } from "../../../domain/src/test-utils/catalog";

import { setUpEditor } from "./setUpEditor";

const { readContent, saveBadge, saveTip } = setUpEditor();

const DATED_TIP = buildDailyTip({ id: "spring", date: "2027-03-21" });
const SECOND_TIP = { ...DATED_TIP, id: "equinox" };
const BADGE = {
  id: "picker",
  titleAr: "قاطف",
  titleEn: "Picker",
  rule: "harvests",
  threshold: 7,
  artwork: "basket",
};

describe("a tip", () => {
  it("keeps its own date when edited", async () => {
    const editedTip = { ...DATED_TIP, textEn: "Sow today." };
    await saveTip(DATED_TIP);

    await saveTip(editedTip, DATED_TIP);

    expect(await readContent("dailyTips/spring")).toMatchObject(editedTip);
  });

  it("cannot take another tip's date, even simultaneously", async () => {
    const results = await Promise.all([
      saveTip(DATED_TIP),
      saveTip(SECOND_TIP),
    ]);

    expect(results.filter(Boolean)).toEqual([{ code: "tipDateTaken" }]);
  });

  it("shares the rotation with other tips", async () => {
    await saveTip({ ...DATED_TIP, date: null });

    expect(await saveTip({ ...SECOND_TIP, date: null })).toBeNull();
  });

  it("is not saved over a newer edit", async () => {
    const current = { ...DATED_TIP, textEn: "Newer" };
    await saveTip(current);

    expect(await saveTip({ ...DATED_TIP, date: null }, DATED_TIP)).toEqual({
      code: "editConflict",
      current,
    });
  });
});

describe("a badge", () => {
  it("is stored with its titles, rule, threshold and artwork", async () => {
    await saveBadge(BADGE);

    expect(await readContent("badges/picker")).toMatchObject(BADGE);
  });

  it("is not saved over a newer edit", async () => {
    const current = { ...BADGE, threshold: 9 };
    await saveBadge(current);

    expect(await saveBadge({ ...BADGE, artwork: "bee" }, BADGE)).toEqual({
      code: "editConflict",
      current,
    });
  });
});
