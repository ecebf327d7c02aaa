import { useNavigation } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { TopBar } from "@/components/navigation/TopBar";
import type { AddPlantRoutes } from "@/components/navigation/types";
import { Button, Screen, ScreenContent, StatusView } from "@/components/ui";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectCatalogPlantsById } from "@/store/catalog/catalogSlice";
import { selectSpaces } from "@/store/garden/gardenSlice";

import { NewPlantForm } from "./NewPlantForm";

export function NewPlantScreen({
  navigation: { setParams },
  route,
}: NativeStackScreenProps<AddPlantRoutes, "NewPlant">): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const spaces = useAppSelector(selectSpaces);
  const catalogPlant = useAppSelector(selectCatalogPlantsById).get(
    route.params.catalogPlantId
  );
  if (!catalogPlant) return null;

  const prefersOutdoors = catalogPlant.category !== "houseplant";
  const suggestedSpace =
    spaces.find((space) => space.outdoor === prefersOutdoors) ?? spaces[0];
  const spaceId = route.params.spaceId ?? suggestedSpace?.id;
  if (spaceId) {
    return (
      <NewPlantForm
        catalogPlant={catalogPlant}
        spaceId={spaceId}
        photo={route.params.photo}
        onRemovePhoto={() => setParams({ photo: undefined })}
      />
    );
  }

  return (
    <Screen isModal>
      <TopBar title={t("plant.add")} dismissType="close" />
      <ScreenContent>
        <StatusView
          title={t("garden.empty.title")}
          message={t("plant.needsSpace")}
        >
          <Button
            icon="add"
            label={t("garden.empty.action")}
            onPress={() => navigation.navigate("SpaceEditor", {})}
          />
        </StatusView>
      </ScreenContent>
    </Screen>
  );
}
