import { setTimeout as waitForTimeout } from "node:timers/promises";

import { act, fireEvent, screen } from "@testing-library/react-native";
import { AppState, Modal, Platform, RefreshControl } from "react-native";

import { findUnlabelledControls } from "./findUnlabelledControls";

/** Each pass lets effects start the work that the next pass completes. */
const FLUSH_PASS_COUNT = 4;

/**
 * Lets the in-memory services answer and React render the results, then checks
 * that every control on the screen has a role and a name.
 */
export async function flushPendingWork(): Promise<void> {
  for (let pass = 0; pass < FLUSH_PASS_COUNT; pass += 1) {
    // A timer, because the store batches its notifications on one.
    await act(() => waitForTimeout(0));
  }
  expect(findUnlabelledControls([screen.toJSON()].flat())).toEqual([]);
}

/** Runs something that happens outside the app, such as a network change. */
export async function runExternalEvent(
  emitEvent: () => unknown
): Promise<void> {
  await act(async () => {
    await emitEvent();
  });
  await flushPendingWork();
}

export async function pressControl(
  name: string | RegExp,
  role = "button"
): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushPendingWork();
}

/** React Navigation gives a tab the role of a button on iOS. */
export const TAB_ROLE = Platform.OS === "ios" ? "button" : "tab";

export function openTab(name: string): Promise<void> {
  return pressControl(name, TAB_ROLE);
}

/** Presses Android's back button while a sheet is open. */
export async function pressBackInSheet(): Promise<void> {
  fireEvent(screen.UNSAFE_getByType(Modal), "requestClose");
  await flushPendingWork();
}

export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushPendingWork();
}

/** Opens the picker of the button named `name`, and confirms `isoDateTime`. */
export async function pickDateTime(
  name: RegExp,
  isoDateTime: string
): Promise<void> {
  await pressControl(name);
  fireEvent(
    screen.getByTestId("date-time-picker"),
    "confirm",
    Date.parse(isoDateTime)
  );
  await flushPendingWork();
}

export function bringAppToForeground(): Promise<void> {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const activeCalls = calls.filter(
    (_call, index) => results[index]?.value.remove.mock.calls.length === 0
  );
  return runExternalEvent(() =>
    activeCalls.forEach(([, listener]) => listener("active"))
  );
}

/** Pulls down the scrolling view of the screen on top. */
export function pullToRefresh(): Promise<void> {
  const refreshControl = screen.UNSAFE_getAllByType(RefreshControl).at(-1);
  return runExternalEvent(() => refreshControl?.props.onRefresh());
}
