import { fireEvent, screen } from "@testing-library/react-native";

import { BackendError } from "@/helpers/errors/BackendError";
import { fillField, pressControl } from "@/test-utils";
import {
  getSavedContent,
  renderEditorConsole,
} from "@/test-utils/editorFixtures";
import { CATEGORY_ILLUSTRATIONS } from "@assets/plants";
import { catalogPlants } from "@gharsa/content/catalog";
import { MAX_PLANT_PHOTOS } from "@gharsa/domain";

const BASIL = catalogPlants.find(({ id }) => id === "basil");

async function openBasil(sectionName?: RegExp) {
  const { services, callables } = await renderEditorConsole();
  await pressControl(/^Basil/);
  if (sectionName) await pressControl(sectionName);
  return { services, savePlant: callables.saveCatalogPlant };
}

/** Renames basil, and saves it over an edit that made `newerFields`. */
async function saveOverNewerEdit(newerFields) {
  const { savePlant } = await openBasil(/^Names and kind/);
  const current = { ...BASIL, ...newerFields };
  savePlant.mockRejectedValueOnce(
    new BackendError({ code: "editConflict", current })
  );
  await fillField("Name in English", "Garden basil");
  await pressControl("Save");
  return { savePlant, current };
}

describe("a new plant", () => {
  it("marks its incomplete sections instead of saving", async () => {
    const { callables } = await renderEditorConsole();
    await pressControl("Add a plant");

    await pressControl("Save");

    expect(screen.getAllByText("Needs your attention")).toHaveLength(3);
    expect(callables.saveCatalogPlant).not.toHaveBeenCalled();
  });

  it("shows its category's illustration", async () => {
    const { services } = await renderEditorConsole();
    services.createUuid = () => "new-plant";
    await pressControl("Add a plant");
    await pressControl(/^Names and kind/);

    await pressControl("Succulents", "radio");

    expect(
      screen.UNSAFE_getByProps({ recyclingKey: "new-plant" }).props.source
    ).toBe(CATEGORY_ILLUSTRATIONS.succulent.source);
  });
});

describe("an edit", () => {
  it("saves the changes of every section, and nothing else", async () => {
    const { savePlant } = await openBasil(/^Growing conditions/);
    await fillField("Days between waterings", "٤");
    await pressControl("Shade", "radio");
    await pressControl(/^Growing conditions/);
    await pressControl(/^Care guide/);
    await pressControl("Soil", "radio");
    await fillField("Soil in Arabic", "تربة خفيفة");
    await pressControl("Light", "radio");
    await pressControl(/^Sowing months/);
    fireEvent.press(screen.getAllByLabelText("January")[0]);

    await pressControl("Save");

    expect(savePlant).toHaveBeenCalledWith({
      expected: BASIL,
      content: {
        ...BASIL,
        baseWaterDays: 4,
        sun: "shade",
        guideAr: { ...BASIL.guideAr, soil: "تربة خفيفة" },
        sowingMonths: {
          ...BASIL.sowingMonths,
          hotArid: [1, ...BASIL.sowingMonths.hotArid],
        },
      },
    });
  });

  it("that unpublishes shows in the console at once", async () => {
    await openBasil();
    fireEvent(screen.getByLabelText("Published"), "valueChange", false);

    await pressControl("Save");

    expect(await screen.findByText("Unpublished (1)")).toBeOnTheScreen();
  });

  it("is previewed as a gardener's page without a save", async () => {
    const { savePlant } = await openBasil(/^Care guide/);
    await fillField("Summary in English", "A fragrant summer herb.");

    await pressControl("Preview");

    expect(screen.getByText("A fragrant summer herb.")).toBeOnTheScreen();
    expect(savePlant).not.toHaveBeenCalled();
  });
});

describe("photos", () => {
  it("are uploaded and credited in place of removed ones", async () => {
    const { services, savePlant } = await openBasil(/^Photos/);
    await pressControl("Remove photo 1");
    await pressControl("Remove photo 1");
    await pressControl("Add a photo");
    await pressControl("Choose from gallery");
    await fillField("Photographer", "Tariq");
    await fillField("Licence", "CC0");

    await pressControl("Save");

    expect(getSavedContent(savePlant).photos).toMatchObject([
      { url: services.media.listUrls()[0], author: "Tariq", license: "CC0" },
    ]);
  });

  it("are reordered with their credits", async () => {
    const { savePlant } = await openBasil(/^Photos/);

    await pressControl("Move photo 2 up");
    await pressControl("Save");

    expect(getSavedContent(savePlant).photos).toEqual([
      BASIL.photos[1],
      BASIL.photos[0],
    ]);
  });
});

describe("a neighbour", () => {
  it("is added with its relation and reasons", async () => {
    const { savePlant } = await openBasil(/^Neighbours/);
    await fillField("Find a plant", "fennel");
    await pressControl("Fennel", "radio");
    await pressControl("Keep apart", "radio");
    await fillField("Reason in English", "It stunts basil.");
    await fillField("Reason in Arabic", "يضعف نموه.");

    await pressControl("Save");

    expect(getSavedContent(savePlant)).toMatchObject({
      companions: BASIL.companions,
      antagonists: ["fennel", ...BASIL.antagonists],
      pairReasons: {
        ...BASIL.pairReasons,
        fennel: { reasonEn: "It stunts basil.", reasonAr: "يضعف نموه." },
      },
    });
  });

  it("is removed without affecting the others", async () => {
    const { savePlant } = await openBasil(/^Neighbours/);
    await pressControl(/^Tomato/);

    await pressControl("Remove Tomato");
    await pressControl("Save");

    expect(getSavedContent(savePlant)).toMatchObject({
      companions: BASIL.companions.filter((id) => id !== "tomato"),
      antagonists: BASIL.antagonists,
    });
  });
});

describe("a save over a newer edit", () => {
  it("keeps what was typed", async () => {
    await saveOverNewerEdit({ spacingCm: 40 });

    expect(screen.getByDisplayValue("Garden basil")).toBeOnTheScreen();
  });

  it("shows the other value of a field that both changed", async () => {
    await saveOverNewerEdit({ nameEn: "Sweet basil" });

    expect(screen.getByText("Theirs: Sweet basil")).toBeOnTheScreen();
  });

  it("saves both edits after they are combined", async () => {
    const { savePlant, current } = await saveOverNewerEdit({ spacingCm: 40 });

    await pressControl("Combine and review");
    await pressControl("Save");

    expect(savePlant).toHaveBeenLastCalledWith({
      expected: current,
      content: { ...current, nameEn: "Garden basil" },
    });
  });

  it("says when the combined photos exceed the limit", async () => {
    const photos = Array.from(
      { length: MAX_PLANT_PHOTOS + 1 },
      (_photo, index) => ({ ...BASIL.photos[0], fileName: `${index}.jpg` })
    );
    await saveOverNewerEdit({ photos });
    await pressControl("Combine and review");

    await pressControl(/^Photos/);

    expect(screen.getByText(/^There are too many photos/)).toBeOnTheScreen();
  });

  it("asks before combined edits are left unsaved", async () => {
    await saveOverNewerEdit({ spacingCm: 40 });
    await pressControl("Combine and review");

    await pressControl("Close");

    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });

  it("can be discarded for the newer version", async () => {
    await saveOverNewerEdit({ nameEn: "Sweet basil" });

    await pressControl("Discard my changes");

    expect(screen.getByText("Sweet basil")).toBeOnTheScreen();
  });
});
