import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  AppText,
  Button,
  Chip,
  ChipRow,
  IconButton,
  LoadErrorView,
  SkeletonList,
  StatusView,
} from "@/components/ui";
import type { GardenPlant } from "@/helpers/garden/gardenPlant";
import { useCareLogDays } from "@/hooks/garden/useCareLogDays";
import { CARE_TYPES, type CareType } from "@gharsa/domain";

import { HarvestRow } from "../HarvestRow";

import { CareLogDayCard } from "./CareLogDayCard";
import { CareOverview } from "./CareOverview";
import { useStyles } from "./styles";

export function CareLogSection({ plant }: { plant: GardenPlant }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const [type, setType] = useState<CareType>();
  const { days, isError, hasOlderLogs, loadOlderLogs, reloadLogs } =
    useCareLogDays(plant, type);
  const isEmpty = days?.length === 0 && type === undefined;

  function renderDays(): ReactNode {
    if (isError) return <LoadErrorView size="compact" onRetry={reloadLogs} />;
    if (!days) return <SkeletonList heights={[64, 64, 64]} />;
    if (isEmpty)
      return (
        <StatusView
          size="compact"
          artwork="care-water"
          title={t("care.emptyTitle")}
          message={t("care.emptyMessage")}
        />
      );
    if (days.length === 0) {
      return (
        <StatusView
          size="compact"
          pose="thinking"
          title={t("care.noMatchTitle")}
        >
          <Button
            variant="text"
            size="compact"
            label={t("care.showAll")}
            onPress={() => setType(undefined)}
          />
        </StatusView>
      );
    }
    return days.map((day) => <CareLogDayCard key={day.date} day={day} />);
  }

  return (
    <>
      <CareOverview plant={plant} />
      <HarvestRow plantId={plant.id} />
      <View style={styles.historyHeader}>
        <AppText role="heading" variant="heading" style={styles.fill}>
          {t("care.history")}
        </AppText>
        <IconButton
          icon="add-circle-outline"
          iconSize={28}
          variant="accent"
          label={t("care.log")}
          onPress={() =>
            navigation.navigate("CareLogEditor", { plantId: plant.id })
          }
        />
      </View>
      {!isEmpty && (
        <ChipRow>
          {[undefined, ...CARE_TYPES].map((option) => (
            <Chip
              key={option ?? "all"}
              role="radio"
              label={t(option ? `care.types.${option}` : "care.all")}
              isSelected={option === type}
              onPress={() => setType(option)}
            />
          ))}
        </ChipRow>
      )}
      {renderDays()}
      {hasOlderLogs && (
        <Button
          variant="text"
          size="compact"
          label={t("care.showOlder")}
          onPress={loadOlderLogs}
        />
      )}
    </>
  );
}
