import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { CareTiles } from "@/components/catalog/CareTiles";
import { CatalogPlantRow } from "@/components/catalog/CatalogPlantRow";
import { SafetyRow } from "@/components/catalog/SafetyRow";
import { Card } from "@/components/ui";
import type { CatalogPlant } from "@gharsa/domain";

/** What a buyer needs to know about the product's plant. */
export function PlantCare({ plant }: { plant: CatalogPlant }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <CareTiles plant={plant} />
      <SafetyRow plant={plant} subject="pets" />
      <Card isList>
        <CatalogPlantRow
          plant={plant}
          subtitle={t("shop.product.guide")}
          onPress={() =>
            navigation.navigate("CatalogPlant", { catalogPlantId: plant.id })
          }
        />
      </Card>
    </>
  );
}
