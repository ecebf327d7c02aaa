import { screen } from "@testing-library/react-native";

import {
  buildSpaceWithPlants,
  pickDateTime,
  pressControl,
  renderApp,
} from "@/test-utils";

async function openGoingAway(
  plants = [{}, {}, { catalogPlantId: "lemon", container: "large" }]
) {
  const services = await renderApp({ garden: buildSpaceWithPlants(plants) });
  await pressControl("Going away");
  return services;
}

describe("Going away", () => {
  it("shares a day-by-day plan as text", async () => {
    const { shareText } = await openGoingAway();

    await pressControl("Share the plan");

    expect(shareText).toHaveBeenCalledWith(
      [
        "Watering plan: 17 May to 23 May",
        "Wednesday 19 May\n• Balcony: Basil ×2",
        "Friday 21 May\n• Balcony: Lemon",
        "Saturday 22 May\n• Balcony: Basil ×2",
        "Water in the morning. Skip a plant if its soil is still wet.",
      ].join("\n\n")
    );
  });

  it("shares the plan in the other language", async () => {
    const { shareText } = await openGoingAway();

    await pressControl("العربية", "radio");
    await pressControl("Share the plan");

    expect(shareText).toHaveBeenCalledWith(
      expect.stringContaining("الأربعاء 19 مايو\n• Balcony: ريحان ×2")
    );
  });

  it.each([
    ["2027-05-16T12:00:00Z", "The last day cannot be before the first."],
    ["2030-01-01T12:00:00Z", "Plan at most 60 days at a time."],
  ])("refuses the last day %s", async (lastDay, expectedMessage) => {
    await openGoingAway();

    await pickDateTime(/^Last day away/, lastDay);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(
      screen.getByRole("button", { name: "Share the plan" })
    ).toBeDisabled();
  });

  it("says so if nothing needs water meanwhile", async () => {
    await openGoingAway([{ catalogPlantId: "aloe-vera" }]);

    expect(
      screen.getByText("Nothing needs water on those days")
    ).toBeOnTheScreen();
  });
});
