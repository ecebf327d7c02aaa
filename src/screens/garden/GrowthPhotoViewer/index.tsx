import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import type { MainScreenProps } from "@/components/navigation/types";
import { Pager } from "@/components/photos/Pager";
import { PhotoScreen } from "@/components/photos/PhotoScreen";
import { ZoomableImage } from "@/components/photos/ZoomableImage";
import { IconButton, Screen } from "@/components/ui";
import { useServices } from "@/context/ServicesContext";
import { formatDate } from "@/helpers/calendar/formatDate";
import { getPlantName } from "@/helpers/garden/gardenPlant";
import { hasPhoto } from "@/helpers/garden/growthHistory";
import { resolvePhotoUri } from "@/helpers/photos/resolvePhotoUri";
import { useRoutePlant } from "@/hooks/garden/useRoutePlant";
import { useGoBackWhen } from "@/hooks/ui/useGoBackWhen";
import { useLanguage } from "@/hooks/ui/useLanguage";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectToday } from "@/store/device/deviceSlice";
import { useGetGrowthEntriesQuery } from "@/store/garden/historyApi";

import { ViewerFooter } from "./ViewerFooter";

export function GrowthPhotoViewerScreen({
  navigation,
  route,
}: MainScreenProps<"GrowthPhotoViewer">): ReactNode {
  const { plantId, entryId } = route.params;
  const { t } = useTranslation();
  const language = useLanguage();
  const services = useServices();
  const today = useAppSelector(selectToday);
  const plant = useRoutePlant(plantId);
  const { data: entries = [], isLoading } = useGetGrowthEntriesQuery(plantId);
  const [isZoomed, setIsZoomed] = useState(false);
  const photoEntries = entries.filter(hasPhoto);
  const index = photoEntries.findIndex(({ id }) => id === entryId);
  const entry = photoEntries[index];
  useGoBackWhen(plant !== undefined && !entry && !isLoading);
  if (!plant || !entry) return <Screen />;

  function showPhoto(nextIndex: number): void {
    setIsZoomed(false);
    navigation.setParams({ entryId: photoEntries[nextIndex]?.id });
  }

  return (
    <PhotoScreen
      title={getPlantName(plant, language)}
      onClose={navigation.goBack}
      headerAction={
        <IconButton
          icon="create-outline"
          variant="onDark"
          label={t("growth.editTitle")}
          onPress={() =>
            navigation.navigate("GrowthEntryEditor", { plantId, entryId })
          }
        />
      }
      footer={
        <ViewerFooter
          entry={entry}
          index={index}
          photoCount={photoEntries.length}
          onIndexChange={showPhoto}
        />
      }
    >
      <Pager
        items={photoEntries}
        index={index}
        onIndexChange={showPhoto}
        isSwipeEnabled={!isZoomed}
        getKey={({ id }) => id}
        renderItem={({ id, at, photo }) => (
          <ZoomableImage
            uri={resolvePhotoUri(services, photo, "full")}
            label={t("growth.photoOfDate", { date: formatDate(t, at, today) })}
            isZoomed={isZoomed && id === entryId}
            onZoomChange={setIsZoomed}
          />
        )}
      />
    </PhotoScreen>
  );
}
