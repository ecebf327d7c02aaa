import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Chip, ChipRow, type IconName } from "@/components/ui";
import { useIsNarrowWindow } from "@/hooks/ui/useIsNarrowWindow";
import { ASSISTANT_MODES, type AssistantMode } from "@gharsa/domain";

const MODE_ICONS: Record<AssistantMode, IconName> = {
  ask: "chatbubble-outline",
  identify: "scan-outline",
  diagnose: "medkit-outline",
};

interface ModeChipsProps {
  value: AssistantMode;
  onChange: (mode: AssistantMode) => void;
}

export function ModeChips({ value, onChange }: ModeChipsProps): ReactNode {
  const { t } = useTranslation();
  // In a narrow window, icons would push the last chip off the screen.
  const hasIcons = !useIsNarrowWindow();

  return (
    <ChipRow>
      {ASSISTANT_MODES.map((mode) => (
        <Chip
          key={mode}
          role="radio"
          icon={hasIcons ? MODE_ICONS[mode] : undefined}
          label={t(`assistant.modes.${mode}`)}
          isSelected={mode === value}
          onPress={() => onChange(mode)}
        />
      ))}
    </ChipRow>
  );
}
