import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { PhotoThumbnail } from "@/components/photos/PhotoThumbnail";
import {
  BottomSheet,
  Button,
  Card,
  ListRow,
  Notice,
  StatusView,
} from "@/components/ui";
import { useServices } from "@/context/ServicesContext";
import type { StoredPhoto } from "@/helpers/database/types";
import { type GardenPlant, getPlantName } from "@/helpers/garden/gardenPlant";
import { resolvePhotoUri } from "@/helpers/photos/resolvePhotoUri";
import { useAsyncAction } from "@/hooks/ui/useAsyncAction";
import { useLanguage } from "@/hooks/ui/useLanguage";
import { useAppSelector } from "@/hooks/useAppStore";
import type { Services } from "@/services/types";
import {
  selectActivePlants,
  selectArchivedPlants,
} from "@/store/garden/gardenSelectors";
import type { DraftPhoto } from "@gharsa/domain";

import { GrowthPhotoGrid } from "./GrowthPhotoGrid";

const THUMBNAIL_SIZE = 48;

interface GrowthPhotoSheetProps {
  onPick: (photo: DraftPhoto) => void;
  onClose: () => void;
}

/** A queued file is copied, because its upload deletes it. */
async function createDraftPhoto(
  { photoCapture, photoFiles }: Services,
  photo: StoredPhoto
): Promise<DraftPhoto> {
  if (photo.source === "remote") return photo;

  const copy = await photoCapture.compressPhoto(
    photoFiles.resolveUri(photo.fileName)
  );
  return { ...copy, source: "device" };
}

export function GrowthPhotoSheet({
  onPick,
  onClose,
}: GrowthPhotoSheetProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const services = useServices();
  const activePlants = useAppSelector(selectActivePlants);
  const archivedPlants = useAppSelector(selectArchivedPlants);
  const [selectedPlant, setSelectedPlant] = useState<GardenPlant | null>(null);
  const { runAction, errorMessage } = useAsyncAction(
    async (photo: StoredPhoto) => {
      onPick(await createDraftPhoto(services, photo));
      onClose();
    }
  );

  if (selectedPlant) {
    return (
      <BottomSheet
        title={getPlantName(selectedPlant, language)}
        onClose={onClose}
        onBack={() => setSelectedPlant(null)}
        footer={
          <Button
            variant="neutral"
            label={t("community.newPost.otherPlants")}
            onPress={() => setSelectedPlant(null)}
          />
        }
      >
        {errorMessage && <Notice tone="error" message={errorMessage} />}
        <GrowthPhotoGrid plantId={selectedPlant.id} onPick={runAction} />
      </BottomSheet>
    );
  }

  const plantRows = [...activePlants, ...archivedPlants].flatMap((plant) =>
    plant.latestPhoto ? (
      <ListRow
        key={plant.id}
        title={getPlantName(plant, language)}
        subtitle={plant.space.name}
        leading={
          <PhotoThumbnail
            uri={resolvePhotoUri(services, plant.latestPhoto, "thumbnail")}
            width={THUMBNAIL_SIZE}
          />
        }
        onPress={() => setSelectedPlant(plant)}
      />
    ) : (
      []
    )
  );

  return (
    <BottomSheet title={t("community.newPost.fromGrowth")} onClose={onClose}>
      {plantRows.length > 0 ? (
        <Card isList>{plantRows}</Card>
      ) : (
        <StatusView
          size="compact"
          artwork="growth"
          title={t("community.newPost.noGrowthPhotosTitle")}
          message={t("community.newPost.noGrowthPhotosMessage")}
        />
      )}
    </BottomSheet>
  );
}
