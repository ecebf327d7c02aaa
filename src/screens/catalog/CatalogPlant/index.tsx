import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { CatalogPlantBody } from "@/components/catalog/CatalogPlantBody";
import { PlantGallery } from "@/components/catalog/PlantGallery";
import { HeroScreen } from "@/components/navigation/HeroScreen";
import type { TabStackScreenProps } from "@/components/navigation/types";
import { PlantProducts } from "@/components/shop/PlantProducts";
import { Button, Notice, Screen } from "@/components/ui";
import { useGoBackWhen } from "@/hooks/ui/useGoBackWhen";
import { useLanguage } from "@/hooks/ui/useLanguage";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { selectCatalogPlantsById } from "@/store/catalog/catalogSlice";
import { syncWithBackend } from "@/store/sync/syncThunks";
import { getLocalizedField } from "@gharsa/domain";

export function CatalogPlantScreen({
  navigation,
  route: { params },
}: TabStackScreenProps<"CatalogPlant">): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const plant = useAppSelector(selectCatalogPlantsById).get(
    params.catalogPlantId
  );
  useGoBackWhen(!plant);
  if (!plant) return <Screen />;

  return (
    <HeroScreen
      hero={<PlantGallery plant={plant} />}
      title={getLocalizedField(plant, "name", language)}
      onRefresh={() => dispatch(syncWithBackend())}
      footer={
        plant.published ? (
          <Button
            icon="add"
            label={t("plant.addToGarden")}
            onPress={() =>
              navigation.navigate("AddPlant", { screen: "NewPlant", params })
            }
          />
        ) : (
          <Notice message={t("catalog.unpublished")} />
        )
      }
    >
      <CatalogPlantBody plant={plant} />
      <PlantProducts catalogPlantId={plant.id} />
    </HeroScreen>
  );
}
