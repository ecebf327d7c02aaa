import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import {
  Chip,
  ChipRow,
  type IconName,
  SegmentedControl,
} from "@/components/ui";
import { useIsNarrowWindow } from "@/hooks/ui/useIsNarrowWindow";
import { ASSISTANT_MODES, type AssistantMode } from "@gharsa/domain";

const MODE_ICONS: Record<AssistantMode, IconName> = {
  ask: "chatbubble-outline",
  identify: "scan-outline",
  diagnose: "medkit-outline",
};

interface ModeSelectorProps {
  value: AssistantMode;
  onChange: (mode: AssistantMode) => void;
}

export function ModeSelector({
  value,
  onChange,
}: ModeSelectorProps): ReactNode {
  const { t } = useTranslation();
  const isNarrowWindow = useIsNarrowWindow();
  const options = ASSISTANT_MODES.map((mode) => ({
    value: mode,
    label: t(`assistant.modes.${mode}`),
  }));

  // The last chip would be off the screen.
  if (isNarrowWindow) {
    return (
      <SegmentedControl options={options} value={value} onChange={onChange} />
    );
  }

  return (
    <ChipRow>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          icon={MODE_ICONS[option.value]}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}
