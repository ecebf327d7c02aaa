import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText, ProgressBar } from "@/components/ui";
import { useAnnouncement } from "@/hooks/ui/useAnnouncement";

import { useStyles } from "./styles";

export interface UploadProgressProps {
  uploadedCount: number;
  photoCount: number;
}

export function UploadProgress({
  uploadedCount,
  photoCount,
}: UploadProgressProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  // Publishing is the last step, and the running step counts as half done.
  const fraction = (uploadedCount + 0.5) / (photoCount + 1);
  const message =
    uploadedCount < photoCount
      ? t("community.newPost.uploading", {
          position: uploadedCount + 1,
          total: photoCount,
        })
      : t("community.newPost.publishing");
  useAnnouncement(message);

  return (
    <View style={styles.progress}>
      <AppText variant="caption" color="textSecondary">
        {message}
      </AppText>
      <ProgressBar fraction={fraction} />
    </View>
  );
}
