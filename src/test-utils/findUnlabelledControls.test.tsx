import { render, screen } from "@testing-library/react-native";
import { Pressable, Text, TextInput } from "react-native";

import { findUnlabelledControls } from "./findUnlabelledControls";

function countUnlabelledControls(element) {
  render(element);
  return findUnlabelledControls([screen.toJSON()]).length;
}

it("finds a pressable without a role", () => {
  expect(countUnlabelledControls(<Pressable aria-label="Save" />)).toBe(1);
});

it("finds a button whose only text is hidden", () => {
  expect(
    countUnlabelledControls(
      <Pressable role="button">
        <Text aria-hidden>+</Text>
      </Pressable>
    )
  ).toBe(1);
});

it("finds an input without a label", () => {
  expect(countUnlabelledControls(<TextInput />)).toBe(1);
});

it("accepts a button that is named by its text", () => {
  expect(
    countUnlabelledControls(
      <Pressable role="button">
        <Text>Save</Text>
      </Pressable>
    )
  ).toBe(0);
});
