import { render, screen } from "@testing-library/react-native";
import { Text } from "react-native";

import { ServicesContext } from "@/context/ServicesContext";
import { createTestServices } from "@/test-utils/createTestServices";
import { pressControl } from "@/test-utils/interactions";

import { CrashBoundary } from ".";

it("mounts a crashed tree again on Retry", async () => {
  // React logs the error that a boundary catches.
  console.error.mockImplementation(() => {});
  let shouldThrow = true;
  function UnstableChild() {
    if (shouldThrow) throw new Error("render failed");
    return <Text>Recovered</Text>;
  }
  render(
    <ServicesContext value={createTestServices()}>
      <CrashBoundary>
        <UnstableChild />
      </CrashBoundary>
    </ServicesContext>
  );
  expect(screen.getByText("Something went wrong")).toBeOnTheScreen();

  shouldThrow = false;
  await pressControl("Retry");

  expect(screen.getByText("Recovered")).toBeOnTheScreen();
});
