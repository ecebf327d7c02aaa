import { fireEvent, screen } from "@testing-library/react-native";
import { Keyboard } from "react-native";

import {
  buildSpaceWithPlants,
  createTestServices,
  fillField,
  flushPendingWork,
  pressControl,
  renderApp,
} from "@/test-utils";

async function openNewSpace() {
  const services = await renderApp();
  await pressControl("Add your first space");
  return services;
}

async function openBalconyEditor(options) {
  await renderApp(options);
  await pressControl("Options for Balcony");
  await pressControl("Edit space");
}

describe("a new space", () => {
  it("is named after its type by default", async () => {
    await openNewSpace();

    await pressControl("Rooftop", "radio");
    await pressControl("Save");

    expect(screen.getByRole("heading", { name: "Rooftop" })).toBeOnTheScreen();
  });

  it("keeps a typed name when the type changes", async () => {
    await openNewSpace();
    await fillField("Name", "East side");

    await pressControl("Rooftop", "radio");

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("East side");
  });

  it.each([
    ["   ", "Give this space a name."],
    ["x".repeat(41), "Use at most 40 characters."],
  ])(
    "refuses the name %j, and keeps it in the field",
    async (name, expectedMessage) => {
      await openNewSpace();
      await fillField("Name", name);

      await pressControl("Save");

      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
      expect(screen.getByLabelText("Name")).toHaveProp("value", name);
    }
  );

  it("is saved once for a double tap", async () => {
    await openNewSpace();
    const saveButton = screen.getByRole("button", { name: "Save" });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await flushPendingWork();

    expect(screen.getAllByRole("heading", { name: "Balcony" })).toHaveLength(1);
  });

  it("stays open with its input when the save fails", async () => {
    const services = await openNewSpace();
    await fillField("Name", "East side");
    services.createUuid = () => {
      throw new Error("randomUUID failed");
    };

    await pressControl("Save");

    expect(
      screen.getByText("That did not work. Please try again.")
    ).toBeOnTheScreen();
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("East side");
  });

  it("keeps its edits when the discard is declined", async () => {
    await openNewSpace();
    await fillField("Name", "East side");

    await pressControl("Close");
    await pressControl("Keep editing");

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("East side");
  });

  it("is not saved when its edits are discarded", async () => {
    await openNewSpace();
    await fillField("Name", "East side");

    await pressControl("Close");
    await pressControl("Discard");

    expect(screen.getByText("Add your first space")).toBeOnTheScreen();
  });
});

describe("an existing space", () => {
  it("ignores rain once it is marked as covered", async () => {
    await openBalconyEditor({
      garden: buildSpaceWithPlants([{ wateredDaysAgo: 2 }]),
      weather: { rainNext24mm: 8 },
    });

    fireEvent(screen.getByLabelText("Covered"), "valueChange", true);
    await pressControl("Save");

    expect(screen.getByText("Tomorrow")).toBeOnTheScreen();
  });

  it("counts archived plants among those that a deletion removes", async () => {
    await openBalconyEditor({
      garden: buildSpaceWithPlants([{}, { archived: true }]),
    });

    await pressControl("Delete space");

    expect(
      screen.getByText(/Its 2 plants will be deleted too/)
    ).toBeOnTheScreen();
  });

  it("is deleted after a confirmation, even with unsaved edits", async () => {
    await openBalconyEditor({ garden: buildSpaceWithPlants([{}]) });
    await fillField("Name", "East side");

    await pressControl("Delete space");
    await pressControl("Delete");

    expect(screen.getByText("Add your first space")).toBeOnTheScreen();
  });
});

describe("a confirmation sheet over the editor", () => {
  it.each([
    ["Close", "Discard"],
    ["Delete space", "Delete"],
  ])(
    "is dismissed before the editor after %s and %s",
    async (actionLabel, confirmLabel) => {
      const services = createTestServices();
      services.waitForModalDismissal.mockReturnValue(new Promise(() => {}));
      await openBalconyEditor({ services, garden: buildSpaceWithPlants([]) });
      await fillField("Name", "East side");

      await pressControl(actionLabel);
      await pressControl(confirmLabel);

      expect(screen.queryByText(confirmLabel)).not.toBeOnTheScreen();
      expect(screen.queryByText("My garden")).not.toBeOnTheScreen();
    }
  );

  it("closes the keyboard", async () => {
    await openBalconyEditor({ garden: buildSpaceWithPlants([]) });
    const dismissKeyboard = jest.spyOn(Keyboard, "dismiss");

    await pressControl("Delete space");

    expect(dismissKeyboard).toHaveBeenCalled();
  });
});
