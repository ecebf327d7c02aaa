import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PhotoCaptureSheet } from "@/components/photos/PhotoCaptureSheet";
import { PhotoThumbnail } from "@/components/photos/PhotoThumbnail";
import { AppPressable, AppText, Artwork, Tag } from "@/components/ui";

import { useStyles } from "./styles";

const PREVIEW_ASPECT_RATIO = 4 / 3;

interface PhotoFieldProps {
  uri: string | null;
  onChange: (uri: string | null) => void;
}

export function PhotoField({ uri, onChange }: PhotoFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = t(uri ? "photos.change" : "photos.add");

  return (
    <>
      <AppPressable onPress={() => setIsSheetOpen(true)}>
        {uri ? (
          <PhotoThumbnail
            uri={uri}
            width="100%"
            aspectRatio={PREVIEW_ASPECT_RATIO}
          >
            <View style={styles.changeLabel}>
              <Tag size="large" tone="primary" icon="camera" label={label} />
            </View>
          </PhotoThumbnail>
        ) : (
          <View style={styles.emptyPhoto}>
            <Artwork name="camera" size={72} />
            <AppText variant="labelStrong" color="primary">
              {label}
            </AppText>
          </View>
        )}
      </AppPressable>
      {isSheetOpen && (
        <PhotoCaptureSheet
          title={label}
          removal={uri ? { onRemove: () => onChange(null) } : undefined}
          onCapture={([photo]) => onChange(photo.uri)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
