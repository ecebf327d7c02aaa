import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText, Button } from "@/components/ui";
import type { GardenPlant } from "@/helpers/garden/gardenPlant";
import { useIsShortWindow } from "@/hooks/ui/useIsShortWindow";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectDuePlants } from "@/store/garden/gardenSelectors";

import { useStyles } from "./styles";
import { WeatherLine } from "./WeatherLine";
import { WeekStrip } from "./WeekStrip";

interface TodayCardProps {
  onWater: (plants: GardenPlant[]) => void;
}

export function TodayCard({ onWater }: TodayCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isShortWindow = useIsShortWindow();
  const duePlants = useAppSelector(selectDuePlants);
  const hasDuePlants = duePlants.length > 0;

  return (
    <View style={styles.card}>
      <View style={styles.summary}>
        <View style={styles.texts}>
          <WeatherLine />
          <AppText role="heading" variant="heading" color="onHero">
            {hasDuePlants
              ? t("garden.dueCount", { count: duePlants.length })
              : t("garden.nothingDue")}
          </AppText>
        </View>
        {hasDuePlants && (
          <Button
            variant="onHero"
            size="compact"
            // On a small phone, the icon would make the Arabic heading wrap.
            icon={isShortWindow ? undefined : "water"}
            label={t("garden.waterAll")}
            onPress={() => onWater(duePlants)}
          />
        )}
      </View>
      <WeekStrip />
    </View>
  );
}
