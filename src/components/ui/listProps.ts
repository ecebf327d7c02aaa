import { SCREEN_MARGIN, SPACING } from "@/theme";

/** Lets the end of a screen's content scroll clear of a toast. */
export const TOAST_CLEARANCE = 76;

/** The props that every full-screen `FlashList` shares. */
export const LIST_PROPS = {
  contentContainerStyle: {
    paddingTop: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: TOAST_CLEARANCE,
  },
  keyboardDismissMode: "on-drag",
  keyboardShouldPersistTaps: "handled",
  // Otherwise the list scrolls after a row when a search or a sort moves it.
  maintainVisibleContentPosition: { disabled: true },
} as const;
