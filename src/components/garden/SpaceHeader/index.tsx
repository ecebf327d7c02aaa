import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText, IconButton } from "@/components/ui";
import type { StoredSpace } from "@/helpers/database";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectSpace } from "@/store/garden/gardenSlice";
import { selectSpacePlants } from "@/store/garden/listSelectors";

import { SyncMarker } from "../SyncMarker";

import { styles } from "./styles";

interface SpaceHeaderProps {
  spaceId: string;
  onOpenMenu: (space: StoredSpace) => void;
}

export function SpaceHeader({
  spaceId,
  onOpenMenu,
}: SpaceHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const space = useAppSelector((state) => selectSpace(state, spaceId));
  const plantCount = useAppSelector(
    (state) => selectSpacePlants(state, spaceId).length
  );
  if (!space) return null;

  return (
    <View style={styles.header}>
      <View style={styles.texts}>
        <AppText
          role="heading"
          variant="heading"
          numberOfLines={1}
          style={styles.name}
        >
          {space.name}
        </AppText>
        {plantCount > 0 && (
          <AppText variant="caption" color="textSecondary">
            {t("garden.plantCount", { count: plantCount })}
          </AppText>
        )}
        <SyncMarker syncState={space.syncState} />
      </View>
      <IconButton
        icon="ellipsis-horizontal"
        variant="plain"
        label={t("space.options", { name: space.name })}
        onPress={() => onOpenMenu(space)}
      />
      <IconButton
        icon="add-circle-outline"
        iconSize={28}
        variant="accent"
        label={t("space.addPlantTo", { name: space.name })}
        onPress={() =>
          navigation.navigate("AddPlant", {
            screen: "PlantPicker",
            params: { spaceId },
          })
        }
      />
    </View>
  );
}
