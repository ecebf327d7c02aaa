import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { getInlinePlantName } from "@/helpers/assistant/getInlinePlantName";
import { useLanguage } from "@/hooks/ui/useLanguage";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectCatalogPlantsById } from "@/store/catalog/catalogSlice";
import { selectActivePlants } from "@/store/garden/gardenSelectors";
import { getLocalizedField } from "@gharsa/domain";

import { LinkChip } from "../LinkChip";

interface PlantLinksProps {
  catalogPlantId: string;
  /** Omits the guide of an own plant, whose page has the guide too. */
  isCompact: boolean;
}

/** Links to a plant's guide, and to the gardener's own plant of that kind. */
export function PlantLinks({
  catalogPlantId,
  isCompact,
}: PlantLinksProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const catalogPlant = useAppSelector(selectCatalogPlantsById).get(
    catalogPlantId
  );
  const ownPlant = useAppSelector(selectActivePlants).find(
    (plant) => plant.catalogPlantId === catalogPlantId
  );
  if (!catalogPlant) return null;

  return (
    <>
      {!(isCompact && ownPlant) && (
        <LinkChip
          icon="book-outline"
          label={t("assistant.guideLink", {
            name: getLocalizedField(catalogPlant, "name", language),
          })}
          onPress={() =>
            navigation.navigate("CatalogPlant", { catalogPlantId })
          }
        />
      )}
      {ownPlant && (
        <LinkChip
          icon="leaf-outline"
          label={
            ownPlant.nickname ??
            t("assistant.ownPlantLink", {
              name: getInlinePlantName(catalogPlant, language),
            })
          }
          onPress={() =>
            navigation.navigate("PlantDetail", { plantId: ownPlant.id })
          }
        />
      )}
    </>
  );
}
