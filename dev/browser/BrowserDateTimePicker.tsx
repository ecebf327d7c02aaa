import { DateTime } from "luxon";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { BottomSheet, Button } from "@/components/ui";
import type { DateTimePickerProps } from "@/services/types";
import { RADII, SPACING, TEXT_VARIANTS } from "@/theme";

const INPUT_FORMATS = { date: "yyyy-MM-dd", time: "HH:mm" };
const INPUT_STYLE = {
  ...TEXT_VARIANTS.body,
  padding: SPACING.md,
  border: "1px solid gray",
  borderRadius: RADII.sm,
  colorScheme: "light dark",
};

export function BrowserDateTimePicker({
  mode,
  title,
  value,
  minimumValue,
  maximumValue,
  timeZone,
  onConfirm,
  onDismiss,
}: DateTimePickerProps): ReactNode {
  const { t } = useTranslation();

  function formatInstant(
    instant: number | undefined,
    part = mode
  ): string | undefined {
    if (instant === undefined) return undefined;
    return DateTime.fromMillis(instant, {
      zone: timeZone,
      locale: "en",
    }).toFormat(INPUT_FORMATS[part]);
  }

  const [parts, setParts] = useState({
    date: formatInstant(value, "date"),
    time: formatInstant(value, "time"),
  });
  const dateTime = DateTime.fromISO(`${parts.date}T${parts.time}`, {
    zone: timeZone,
  });

  return (
    <BottomSheet title={title} onClose={onDismiss}>
      <input
        type={mode}
        aria-label={title}
        value={parts[mode]}
        min={formatInstant(minimumValue)}
        max={formatInstant(maximumValue)}
        onChange={(event) => setParts({ ...parts, [mode]: event.target.value })}
        style={INPUT_STYLE}
      />
      <Button
        label={t("common.done")}
        isDisabled={!dateTime.isValid}
        onPress={() => onConfirm(dateTime.toMillis())}
      />
    </BottomSheet>
  );
}
