import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import type { DimensionValue } from "react-native";

import { PhotoThumbnail } from "@/components/photos/PhotoThumbnail";
import { AppPressable } from "@/components/ui";
import { useServices } from "@/context/ServicesContext";
import type { GrowthPhotoEntry } from "@/helpers/garden/growthHistory";
import { resolvePhotoUri } from "@/helpers/photos/resolvePhotoUri";

interface GrowthPhotoButtonProps {
  entry: GrowthPhotoEntry;
  /** The name that screen readers announce. */
  label: string;
  width: DimensionValue;
}

/** A thumbnail that opens the viewer at its entry. */
export function GrowthPhotoButton({
  entry,
  label,
  width,
}: GrowthPhotoButtonProps): ReactNode {
  const services = useServices();
  const navigation = useNavigation();

  return (
    <AppPressable
      aria-label={label}
      onPress={() =>
        navigation.navigate("GrowthPhotoViewer", {
          plantId: entry.userPlantId,
          entryId: entry.id,
        })
      }
    >
      <PhotoThumbnail
        uri={resolvePhotoUri(services, entry.photo, "thumbnail")}
        width={width}
      />
    </AppPressable>
  );
}
