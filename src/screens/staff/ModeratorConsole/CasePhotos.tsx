import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PhotoThumbnail } from "@/components/photos/PhotoThumbnail";
import { AppPressable } from "@/components/ui";
import { useServices } from "@/context/ServicesContext";

import { useStyles } from "./styles";

/** Shows every photo at once, because a report can be about any of them. */
export function CasePhotos({ photos }: { photos: string[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { media } = useServices();

  return (
    <View style={styles.row}>
      {photos.map((url, index) => (
        <AppPressable
          key={url}
          aria-label={t("community.post.photo", {
            position: index + 1,
            total: photos.length,
          })}
          onPress={() =>
            navigation.navigate("PostPhotoViewer", { photos, index })
          }
          style={styles.photo}
        >
          <PhotoThumbnail
            uri={media.resolveUri(url, "thumbnail")}
            width="100%"
          />
        </AppPressable>
      ))}
    </View>
  );
}
