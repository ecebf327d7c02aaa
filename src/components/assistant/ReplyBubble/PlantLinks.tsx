import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ChipGroup, IconButton } from "@/components/ui";
import { useLanguage } from "@/hooks/ui/useLanguage";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectCatalogPlantsById } from "@/store/catalog/catalogSlice";
import { selectActivePlants } from "@/store/garden/gardenSelectors";
import {
  type AssistantMessage,
  getInlinePlantName,
  getLocalizedField,
} from "@gharsa/domain";

import { LinkChip } from "../LinkChip";

const COLLAPSED_LINK_COUNT = 2;

interface PlantLinkProps {
  catalogPlantId: string;
  /** Omits the guide of an own plant, whose page has the guide too. */
  isCompact: boolean;
}

/** Links to a plant's guide, and to the gardener's own plant of that kind. */
function PlantLink({ catalogPlantId, isCompact }: PlantLinkProps): ReactNode {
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

export function PlantLinks({
  links,
}: Pick<AssistantMessage, "links">): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleLinks = isExpanded
    ? links
    : links.slice(0, COLLAPSED_LINK_COUNT);

  return (
    <ChipGroup>
      {visibleLinks.map(({ catalogPlantId }) => (
        <PlantLink
          key={catalogPlantId}
          catalogPlantId={catalogPlantId}
          isCompact={links.length > 1}
        />
      ))}
      {visibleLinks.length < links.length && (
        <IconButton
          icon="ellipsis-horizontal"
          iconSize={18}
          variant="tonal"
          label={t("assistant.moreLinks")}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </ChipGroup>
  );
}
