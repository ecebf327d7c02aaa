import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { CompanionList } from "@/components/catalog/CompanionList";
import { GuideSections } from "@/components/catalog/GuideSections";
import { NeighborAdvice } from "@/components/catalog/NeighborAdvice";
import { PlantGallery } from "@/components/catalog/PlantGallery";
import { CareLogSection } from "@/components/garden/CareLogSection";
import { GrowthSection } from "@/components/garden/GrowthSection";
import { WateringCard } from "@/components/garden/WateringCard";
import { WeatherNotice } from "@/components/garden/WeatherNotice";
import { HeroScreen } from "@/components/navigation/HeroScreen";
import type { TabStackScreenProps } from "@/components/navigation/types";
import { IconButton, Screen, SegmentedControl } from "@/components/ui";
import { getPlantName } from "@/helpers/garden/gardenPlant";
import { useRoutePlant } from "@/hooks/garden/useRoutePlant";
import { useLanguage } from "@/hooks/ui/useLanguage";
import { useAppDispatch } from "@/hooks/useAppStore";
import { syncWithBackend } from "@/store/sync/syncThunks";

import { ArchivedNotice } from "./ArchivedNotice";
import { PlantHeading } from "./PlantHeading";
import { PlantMenu } from "./PlantMenu";

const SECTIONS = ["careLog", "growth", "guide", "companions"] as const;

export function PlantDetailScreen({
  navigation,
  route,
}: TabStackScreenProps<"PlantDetail">): ReactNode {
  const { plantId } = route.params;
  const { t } = useTranslation();
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const plant = useRoutePlant(plantId);
  const [section, setSection] = useState<(typeof SECTIONS)[number]>("careLog");
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  if (!plant) return <Screen />;

  const { catalogPlant } = plant;

  return (
    <HeroScreen
      title={getPlantName(plant, language)}
      hero={<PlantGallery plant={catalogPlant} ownPhoto={plant.latestPhoto} />}
      onRefresh={() => dispatch(syncWithBackend())}
      headerActions={
        <>
          <IconButton
            icon="camera-outline"
            label={t("plant.addGrowthEntry")}
            onPress={() =>
              navigation.navigate("GrowthEntryEditor", { plantId })
            }
          />
          <IconButton
            icon="ellipsis-horizontal"
            label={t("plant.options")}
            onPress={() => setIsMenuOpen(true)}
          />
        </>
      }
    >
      <PlantHeading plant={plant} />
      {plant.archived ? (
        <ArchivedNotice plant={plant} />
      ) : (
        <WateringCard plant={plant} />
      )}
      {!plant.archived && plant.space.outdoor && <WeatherNotice />}
      <SegmentedControl
        role="tab"
        options={SECTIONS.map((value) => ({
          value,
          label: t(`plant.sections.${value}`),
        }))}
        value={section}
        onChange={setSection}
      />
      {section === "careLog" && <CareLogSection plant={plant} />}
      {section === "growth" && <GrowthSection plant={plant} />}
      {section === "guide" && <GuideSections plant={catalogPlant} />}
      {section === "companions" && (
        <>
          <NeighborAdvice catalogPlant={catalogPlant} spaceId={plant.spaceId} />
          <CompanionList plant={catalogPlant} />
        </>
      )}
      {isMenuOpen && (
        <PlantMenu plant={plant} onClose={() => setIsMenuOpen(false)} />
      )}
    </HeroScreen>
  );
}
