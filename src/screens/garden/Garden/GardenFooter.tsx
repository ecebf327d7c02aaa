import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { HarvestRow } from "@/components/garden/HarvestRow";
import { TipCard } from "@/components/garden/TipCard";
import { Card, ListRow } from "@/components/ui";
import { useIsShortWindow } from "@/hooks/ui/useIsShortWindow";
import { useAppSelector } from "@/hooks/useAppStore";
import {
  selectActivePlants,
  selectArchivedPlants,
} from "@/store/garden/gardenSelectors";

import { styles } from "./styles";

export function GardenFooter(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isShortWindow = useIsShortWindow();
  const hasPlants = useAppSelector(
    (state) => selectActivePlants(state).length > 0
  );
  const archivedCount = useAppSelector(
    (state) => selectArchivedPlants(state).length
  );

  return (
    <View style={styles.footer}>
      {isShortWindow && <TipCard />}
      <HarvestRow />
      <Card isList>
        <ListRow
          icon="add"
          title={t("space.add")}
          onPress={() => navigation.navigate("SpaceEditor", {})}
        />
        {hasPlants && (
          <ListRow
            icon="airplane-outline"
            title={t("garden.away.title")}
            subtitle={t("garden.away.subtitle")}
            onPress={() => navigation.navigate("GoingAway")}
          />
        )}
        {archivedCount > 0 && (
          <ListRow
            icon="archive-outline"
            title={t("garden.archive.title")}
            subtitle={t("garden.plantCount", { count: archivedCount })}
            onPress={() => navigation.navigate("ArchivedPlants")}
          />
        )}
      </Card>
    </View>
  );
}
