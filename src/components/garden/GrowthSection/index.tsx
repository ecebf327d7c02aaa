import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import {
  Button,
  LoadErrorView,
  SkeletonList,
  StatusView,
} from "@/components/ui";
import type { GardenPlant } from "@/helpers/garden/gardenPlant";
import { useGetGrowthEntriesQuery } from "@/store/garden/historyApi";

import { GrowthTimeline } from "../GrowthTimeline";

import { HeightCard } from "./HeightCard";
import { PhotoComparison } from "./PhotoComparison";

export function GrowthSection({ plant }: { plant: GardenPlant }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const {
    data: entries,
    isError,
    refetch,
  } = useGetGrowthEntriesQuery(plant.id);

  function openEditor(): void {
    navigation.navigate("GrowthEntryEditor", { plantId: plant.id });
  }

  if (isError) return <LoadErrorView size="compact" onRetry={refetch} />;
  if (!entries) return <SkeletonList heights={[220, 72, 72]} />;
  if (entries.length === 0) {
    return (
      <StatusView
        size="compact"
        artwork="growth"
        title={t("growth.emptyTitle")}
        message={t("growth.emptyMessage")}
      >
        <Button
          variant="secondary"
          size="compact"
          icon="add"
          label={t("growth.add")}
          onPress={openEditor}
        />
      </StatusView>
    );
  }

  return (
    <>
      <HeightCard entries={entries} onAdd={openEditor} />
      <PhotoComparison entries={entries} />
      <GrowthTimeline entries={entries} />
    </>
  );
}
