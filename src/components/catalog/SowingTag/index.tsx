import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Tag } from "@/components/ui";
import { formatMonth } from "@/helpers/calendar/formatDate";
import { findUpcomingMonth } from "@/helpers/catalog/formatSowing";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectSowingContext } from "@/store/catalog/sowingSelectors";
import { type CatalogPlant, getSowingMonths } from "@gharsa/domain";

interface SowingTagProps {
  plant: CatalogPlant;
  size?: "small" | "large";
}

/** Says whether to sow `plant` this month in the gardener's climate, or when. */
export function SowingTag({ plant, size }: SowingTagProps): ReactNode {
  const { t } = useTranslation();
  const { climate, isSouthernHemisphere, month } =
    useAppSelector(selectSowingContext);
  const upcomingMonth = findUpcomingMonth(
    getSowingMonths(plant, climate, isSouthernHemisphere),
    month
  );
  if (upcomingMonth === undefined) return null;

  return upcomingMonth === month ? (
    <Tag
      size={size}
      tone="primary"
      icon="leaf"
      label={t("catalog.sowing.thisMonth")}
    />
  ) : (
    <Tag
      size={size}
      icon="time-outline"
      label={t("catalog.sowing.nextMonth", {
        month: formatMonth(t, upcomingMonth),
      })}
    />
  );
}
