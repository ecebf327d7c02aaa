import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { MultipleChoiceField } from "@/components/editor/MultipleChoiceField";
import { Icon, Notice } from "@/components/ui";
import { formatMonth } from "@/helpers/calendar/formatDate";
import { MONTH_NUMBERS } from "@/helpers/catalog/formatSowing";
import { CLIMATES } from "@gharsa/domain";

export function SowingFields(): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      <Notice icon="earth-outline" message={t("editor.plants.sowingHint")} />
      {CLIMATES.map((climate) => (
        <MultipleChoiceField
          key={climate}
          name={`sowingMonths.${climate}`}
          label={t(`profile.climate.names.${climate}`)}
          hint={t(`profile.climate.hints.${climate}`)}
          options={MONTH_NUMBERS}
          formatOption={(month) => formatMonth(t, month)}
          renderPicture={(_month, isSelected) => (
            <Icon
              name={isSelected ? "leaf" : "remove"}
              size={16}
              color={isSelected ? "primary" : "outline"}
            />
          )}
        />
      ))}
    </>
  );
}
