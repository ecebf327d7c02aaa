import { type ReactNode, useState } from "react";

import { AppPressable, BottomSheet, Icon, Notice } from "@/components/ui";
import { createStylesHook, RADII } from "@/theme";

import { AssistantSection } from "./AssistantSection";
import { LoginSection } from "./LoginSection";
import { SwitchSection } from "./SwitchSection";
import type { DevSectionProps } from "./types";
import { WeatherSection } from "./WeatherSection";

// The handle is narrower than the screen margin, so it covers no control.
const useStyles = createStylesHook((palette) => ({
  handle: {
    position: "absolute",
    top: "46%",
    end: 0,
    width: 12,
    height: 48,
    alignItems: "center",
    justifyContent: "center",
    borderTopStartRadius: RADII.sm,
    borderBottomStartRadius: RADII.sm,
    backgroundColor: palette.outline,
  },
}));

export function DevMenu(props: Omit<DevSectionProps, "runCommand">): ReactNode {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  function closeMenu(): void {
    setIsOpen(false);
    setErrorMessage(undefined);
  }

  const sectionProps: DevSectionProps = {
    ...props,
    runCommand: (command) =>
      command().then(closeMenu, (error) => setErrorMessage(String(error))),
  };

  return (
    <>
      <AppPressable
        aria-label="Dev menu"
        onPress={() => setIsOpen(true)}
        style={styles.handle}
      >
        <Icon name="options-outline" size={12} color="onHero" />
      </AppPressable>
      {isOpen && (
        <BottomSheet title="Dev menu" onClose={closeMenu}>
          {errorMessage && <Notice tone="error" message={errorMessage} />}
          <LoginSection {...sectionProps} />
          <WeatherSection {...sectionProps} />
          <AssistantSection {...sectionProps} />
          <SwitchSection {...sectionProps} />
        </BottomSheet>
      )}
    </>
  );
}
