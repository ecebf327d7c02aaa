import { act, render, screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";
import { getAnimatedStyle } from "react-native-reanimated";

import { ProgressBar } from ".";

jest.useFakeTimers();

function getFill() {
  return screen.getByTestId("progress-fill", { includeHiddenElements: true });
}

it("shows its first fraction at once", () => {
  render(<ProgressBar fraction={0.25} />);

  expect(StyleSheet.flatten(getFill().props.style).width).toBe("25%");
});

it("starts an animation from the previous fraction", () => {
  render(<ProgressBar fraction={0.25} />);

  screen.rerender(<ProgressBar fraction={1} />);

  expect(getAnimatedStyle(getFill()).width).toBe("25%");
});

it("ends an animation at the new fraction", () => {
  render(<ProgressBar fraction={0.25} />);

  screen.rerender(<ProgressBar fraction={1} />);
  act(() => jest.advanceTimersByTime(1000));

  expect(getAnimatedStyle(getFill()).width).toBe("100%");
});
