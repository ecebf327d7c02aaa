import { StackActions, useNavigation } from "@react-navigation/native";
import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Card, StatusView } from "@/components/ui";
import {
  listPairedPlants,
  type PairRelation,
} from "@/helpers/catalog/listPairedPlants";
import { useLanguage } from "@/hooks/ui/useLanguage";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectCatalogPlantsById } from "@/store/catalog/catalogSlice";
import type { CatalogPlant } from "@gharsa/domain";

import { CatalogPlantRow } from "../CatalogPlantRow";
import { RELATION_STYLES } from "../relationStyles";
import { SectionHeading } from "../SectionHeading";

const RELATIONS: PairRelation[] = ["companion", "antagonist"];

interface CompanionListProps {
  plant: CatalogPlant;
  isPreview?: boolean;
}

export function CompanionList({
  plant,
  isPreview = false,
}: CompanionListProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const plantsById = useAppSelector(selectCatalogPlantsById);
  const pairs = listPairedPlants(
    plant,
    { companionIds: plant.companions, antagonistIds: plant.antagonists },
    plantsById,
    language
  ).filter((pair) => pair.plant.published);

  function pushPlantPage(catalogPlantId: string): void {
    navigation.dispatch(StackActions.push("CatalogPlant", { catalogPlantId }));
  }

  if (pairs.length === 0) {
    return (
      <StatusView
        size="compact"
        pose="thinking"
        title={t("catalog.neighbors.emptyTitle")}
        message={t("catalog.neighbors.emptyMessage")}
      />
    );
  }

  return RELATIONS.map((relation) => {
    const group = pairs.filter((pair) => pair.relation === relation);
    if (group.length === 0) return null;

    return (
      <Fragment key={relation}>
        <SectionHeading
          {...RELATION_STYLES[relation]}
          title={t(`catalog.neighbors.${relation}.title`)}
        />
        <Card isList>
          {group.map((pair) => (
            <CatalogPlantRow
              key={pair.plant.id}
              plant={pair.plant}
              subtitle={pair.reason}
              onPress={
                isPreview ? undefined : () => pushPlantPage(pair.plant.id)
              }
            />
          ))}
        </Card>
      </Fragment>
    );
  });
}
