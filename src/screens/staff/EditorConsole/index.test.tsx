import { screen } from "@testing-library/react-native";

import { BackendError } from "@/helpers/errors/BackendError";
import {
  bringAppToForeground,
  fillField,
  pickDateTime,
  pressControl,
} from "@/test-utils";
import {
  getSavedContent,
  renderEditorConsole,
  renderProfileAs,
} from "@/test-utils/editorFixtures";

import { buildCatalogPlant } from "../../../../domain/src/test-utils/catalog";

const BADGE = {
  id: "picker",
  titleAr: "قاطف",
  titleEn: "Picker",
  rule: "harvests",
  threshold: 7,
  artwork: "basket",
};

async function fillNewTip() {
  const app = await renderEditorConsole();
  await pressControl("Tips", "tab");
  await pressControl("Add a tip");
  await fillField("Tip in English", "Sow okra today.");
  await fillField("Tip in Arabic", "ازرع البامية اليوم.");
  return app;
}

describe("access", () => {
  it("is not offered to a gardener", async () => {
    await renderProfileAs(null);

    expect(screen.queryByText("Editor console")).not.toBeOnTheScreen();
  });

  it("ends at a revoked editor's next save", async () => {
    const { services, callables } = await fillNewTip();
    services.backend.auth.refreshRole.mockResolvedValue(null);
    callables.saveDailyTip.mockRejectedValue(
      new BackendError({ code: "forbidden" })
    );

    await pressControl("Save");

    expect(screen.getByText("For content editors only")).toBeOnTheScreen();
  });
});

describe("the plant search", () => {
  it("finds an unpublished plant that a sync has brought", async () => {
    const { services } = await renderEditorConsole();
    services.backend.catalogRemote.setDocument(
      "catalogPlants",
      "lovage",
      buildCatalogPlant({ nameEn: "Lovage", nameAr: "كاشم", published: false })
    );
    await bringAppToForeground();

    await fillField("Search all plants", "كاشم");

    expect(await screen.findByText("Lovage")).toBeOnTheScreen();
  });
});

describe("a tip", () => {
  it("joins the rotation with its conditions", async () => {
    const { callables } = await fillNewTip();
    await pressControl("Summer", "checkbox");
    await pressControl("Hot", "checkbox");
    await pressControl("Vegetables", "checkbox");
    await fillField("Find a plant", "okra");
    await pressControl("Okra", "radio");

    await pressControl("Save");

    expect(getSavedContent(callables.saveDailyTip)).toMatchObject({
      date: null,
      seasons: ["summer"],
      weatherConditions: ["hot"],
      categories: ["vegetable"],
      plantIds: ["okra"],
    });
  });

  it("is listed with its date at once", async () => {
    await fillNewTip();
    await pressControl("On a date", "radio");
    await pickDateTime(/^Date/, "2027-06-01T12:00:00+03:00");

    await pressControl("Save");

    expect(
      await screen.findByRole("button", { name: /^Sow okra today/ })
    ).toHaveTextContent(/1 June/);
  });

  it("gets its date back after a switch to the rotation", async () => {
    await fillNewTip();
    await pressControl("On a date", "radio");
    await pickDateTime(/^Date/, "2027-06-01T12:00:00+03:00");
    await pressControl("In the rotation", "radio");

    await pressControl("On a date", "radio");

    expect(screen.getByLabelText(/^Date.*1 June/)).toBeOnTheScreen();
  });

  it("stays in its form when its date is taken", async () => {
    const { callables } = await fillNewTip();
    callables.saveDailyTip.mockRejectedValue(
      new BackendError({ code: "tipDateTaken" })
    );
    await pressControl("On a date", "radio");

    await pressControl("Save");

    expect(
      screen.getByText(/^Another tip already has that date/)
    ).toBeOnTheScreen();
    expect(screen.getByDisplayValue("Sow okra today.")).toBeOnTheScreen();
  });
});

describe("a badge", () => {
  it("is created with titles, a rule, a threshold and artwork", async () => {
    const { callables } = await renderEditorConsole();
    await pressControl("Badges", "tab");
    await pressControl("Add a badge");
    await fillField("Title in English", "Picker");
    await fillField("Title in Arabic", "قاطف");
    await pressControl(/^What counts/);
    await pressControl("Harvests", "radio");
    await fillField("Number needed", "٧");
    await pressControl("Basket", "radio");

    await pressControl("Save");

    expect(getSavedContent(callables.saveBadge)).toEqual({
      ...BADGE,
      id: expect.any(String),
    });
  });

  it("shows its edit in the list at once", async () => {
    await renderEditorConsole([BADGE]);
    await pressControl("Badges", "tab");
    await pressControl(/^Picker/);
    await fillField("Number needed", "9");

    await pressControl("Save");

    expect(
      await screen.findByRole("button", { name: /^Picker/ })
    ).toHaveTextContent(/Log 9 harvests/);
  });
});
