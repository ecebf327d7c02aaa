import { ar } from "./ar";
import { en } from "./en";

const ARABIC_PLURAL_FORMS = ["zero", "one", "two", "few", "many", "other"];
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenResource(resource, prefix = "") {
  return Object.entries(resource).flatMap(([key, value]) =>
    typeof value === "string"
      ? [[prefix + key, value]]
      : flattenResource(value, `${prefix}${key}.`)
  );
}

/** `count` is left out: a singular or dual form needs no number. */
function getVariableNames(text) {
  const names = [...text.matchAll(/{{(\w+)/g)].map(([, name]) => name);
  return [...new Set(names)]
    .filter((name) => name !== "count")
    .sort()
    .join();
}

const englishTexts = new Map(flattenResource(en));
const arabicTexts = new Map(flattenResource(ar));

describe("the Arabic resources", () => {
  it("have every English key, with six forms for each plural", () => {
    const expectedKeys = [...englishTexts.keys()].flatMap((key) =>
      PLURAL_SUFFIX.test(key)
        ? ARABIC_PLURAL_FORMS.map((form) =>
            key.replace(PLURAL_SUFFIX, `_${form}`)
          )
        : key
    );

    expect(new Set(arabicTexts.keys())).toEqual(new Set(expectedKeys));
  });

  it("use the variables of the English text", () => {
    const mismatchedKeys = [...englishTexts].filter(
      ([key, text]) =>
        getVariableNames(text) !== getVariableNames(arabicTexts.get(key))
    );

    expect(mismatchedKeys).toEqual([]);
  });
});

describe("Arabic plurals, on an engine without Intl.PluralRules", () => {
  let t;

  beforeAll(() => {
    delete Intl.PluralRules;
    t = jest.requireActual(".").i18n.getFixedT("ar");
  });

  it.each([
    [0, "لا نباتات"],
    [1, "نبتة واحدة"],
    [2, "نبتتان"],
    [3, "3 نباتات"],
  ])("count %d plants as %s", (count, expectedText) => {
    expect(t("garden.plantCount", { count })).toBe(expectedText);
  });

  it.each([
    [11, "11 يومًا"],
    [100, "100 يوم"],
  ])("count %d days as %s", (count, expectedText) => {
    expect(t("calendar.dayCount", { count })).toBe(expectedText);
  });
});
