import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { IconName } from "@/components/ui";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { selectProfile } from "@/store/profile/profileSlice";
import { updateProfile } from "@/store/profile/profileThunks";
import { type Climate, CLIMATES, suggestClimate } from "@gharsa/domain";

import { ChoiceRow } from "./ChoiceRow";

const CLIMATE_ICONS: Record<Climate, IconName> = {
  hotArid: "sunny-outline",
  mediterranean: "partly-sunny-outline",
  temperate: "snow-outline",
};

export function ClimateRow(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { climate = null, location = null } = useAppSelector(selectProfile);
  const suggestion = {
    climate: t(`profile.climate.names.${suggestClimate(location)}`),
  };

  return (
    <ChoiceRow<Climate | null>
      icon="thermometer-outline"
      title={t("profile.climate.title")}
      subtitle={
        climate
          ? t(`profile.climate.names.${climate}`)
          : t("profile.climate.automaticValue", suggestion)
      }
      message={t("profile.climate.message")}
      options={[
        {
          value: null,
          icon: "locate-outline",
          label: t("profile.climate.automatic"),
          hint: t("profile.climate.automaticHint", suggestion),
        },
        ...CLIMATES.map((value) => ({
          value,
          icon: CLIMATE_ICONS[value],
          label: t(`profile.climate.names.${value}`),
          hint: t(`profile.climate.hints.${value}`),
        })),
      ]}
      value={climate}
      onSave={(value) => dispatch(updateProfile({ climate: value }))}
    />
  );
}
