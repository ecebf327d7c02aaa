import type { ReactNode } from "react";
import { View } from "react-native";

import { RestoreCard } from "@/components/garden/RestoreCard";
import { SyncNotice } from "@/components/garden/SyncNotice";
import { TipCard } from "@/components/garden/TipCard";
import { TodayCard } from "@/components/garden/TodayCard";
import { WeatherNotice } from "@/components/garden/WeatherNotice";
import type { GardenPlant } from "@/helpers/garden/gardenPlant";
import { useIsShortWindow } from "@/hooks/ui/useIsShortWindow";

import { styles } from "./styles";

interface GardenOverviewProps {
  onWater: (plants: GardenPlant[]) => void;
}

export function GardenOverview({ onWater }: GardenOverviewProps): ReactNode {
  // In a short window the tip moves to the footer, so that a plant is in view.
  const isShortWindow = useIsShortWindow();

  return (
    <View style={styles.overview}>
      <TodayCard onWater={onWater} />
      <RestoreCard />
      <SyncNotice />
      <WeatherNotice />
      {!isShortWindow && <TipCard />}
    </View>
  );
}
