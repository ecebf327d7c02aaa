import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText, ChipGroup, Tag } from "@/components/ui";
import { useLanguage } from "@/hooks/ui/useLanguage";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectActivePlants } from "@/store/garden/gardenSelectors";
import { type CatalogPlant, getLocalizedField } from "@gharsa/domain";

export function CatalogPlantHeading({
  plant,
}: {
  plant: CatalogPlant;
}): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const gardenPlantCount = useAppSelector(selectActivePlants).filter(
    ({ catalogPlantId }) => catalogPlantId === plant.id
  ).length;
  const translatedName = language === "ar" ? plant.nameEn : plant.nameAr;

  return (
    <>
      <View>
        <AppText role="heading" variant="title">
          {getLocalizedField(plant, "name", language)}
        </AppText>
        <AppText variant="bodySmall" color="textSecondary">
          {`${plant.scientificName} · ${translatedName}`}
        </AppText>
      </View>
      <ChipGroup>
        <Tag size="large" label={t(`catalog.categories.${plant.category}`)} />
        {gardenPlantCount > 0 && (
          <Tag
            size="large"
            tone="primary"
            icon="checkmark-circle"
            label={t("catalog.inGarden", { count: gardenPlantCount })}
          />
        )}
      </ChipGroup>
    </>
  );
}
