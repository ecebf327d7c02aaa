import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { BottomSheet, Card, ListRow } from "@/components/ui";
import type { GardenPlant } from "@/helpers/garden/gardenPlant";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectDuePlants } from "@/store/garden/gardenSelectors";
import { selectSpacePlants } from "@/store/garden/listSelectors";
import type { Space } from "@gharsa/domain";

interface SpaceMenuProps {
  space: Space;
  onWater: (plants: GardenPlant[]) => void;
  onClose: () => void;
}

export function SpaceMenu({
  space,
  onWater,
  onClose,
}: SpaceMenuProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const allPlants = useAppSelector((state) =>
    selectSpacePlants(state, space.id)
  );
  const duePlants = useAppSelector(selectDuePlants).filter(
    (plant) => plant.spaceId === space.id
  );

  function renderWaterRow(title: string, plants: GardenPlant[]): ReactNode {
    return (
      <ListRow
        icon="water"
        tone="water"
        title={title}
        subtitle={t("garden.plantCount", { count: plants.length })}
        trailing={null}
        onPress={() => {
          onClose();
          onWater(plants);
        }}
      />
    );
  }

  return (
    <BottomSheet title={space.name} onClose={onClose}>
      <Card isList>
        {duePlants.length > 0 && renderWaterRow(t("space.waterDue"), duePlants)}
        {allPlants.length > duePlants.length &&
          renderWaterRow(t("space.waterEvery"), allPlants)}
        <ListRow
          icon="create-outline"
          title={t("space.editTitle")}
          onPress={() => {
            onClose();
            navigation.navigate("SpaceEditor", { spaceId: space.id });
          }}
        />
      </Card>
    </BottomSheet>
  );
}
