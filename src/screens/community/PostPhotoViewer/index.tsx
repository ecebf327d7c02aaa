import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View, type ViewStyle } from "react-native";

import type { MainScreenProps } from "@/components/navigation/types";
import { Pager } from "@/components/photos/Pager";
import { PhotoScreen } from "@/components/photos/PhotoScreen";
import { ZoomableImage } from "@/components/photos/ZoomableImage";
import { AppText, IconButton } from "@/components/ui";
import { useServices } from "@/context/ServicesContext";

const CONTROLS_STYLE: ViewStyle = {
  flexDirection: "row",
  alignItems: "center",
  justifyContent: "space-between",
};

export function PostPhotoViewerScreen({
  navigation,
  route,
}: MainScreenProps<"PostPhotoViewer">): ReactNode {
  const { photos, index } = route.params;
  const { t } = useTranslation();
  const { media } = useServices();
  const [isZoomed, setIsZoomed] = useState(false);
  const total = photos.length;

  function showPhoto(nextIndex: number): void {
    setIsZoomed(false);
    navigation.setParams({ index: nextIndex });
  }

  return (
    <PhotoScreen
      onClose={navigation.goBack}
      footer={
        total > 1 && (
          <View style={CONTROLS_STYLE}>
            <IconButton
              icon="chevron-back"
              variant="onDark"
              label={t("photos.viewer.previous")}
              isDisabled={index === 0}
              onPress={() => showPhoto(index - 1)}
            />
            <AppText variant="label" color="onHero">
              {t("photos.viewer.position", { position: index + 1, total })}
            </AppText>
            <IconButton
              icon="chevron-forward"
              variant="onDark"
              label={t("photos.viewer.next")}
              isDisabled={index === total - 1}
              onPress={() => showPhoto(index + 1)}
            />
          </View>
        )
      }
    >
      <Pager
        items={photos}
        index={index}
        onIndexChange={showPhoto}
        isSwipeEnabled={!isZoomed}
        getKey={(url) => url}
        renderItem={(url) => (
          <ZoomableImage
            uri={media.resolveUri(url, "full")}
            label={t("community.post.photo", {
              position: photos.indexOf(url) + 1,
              total,
            })}
            isZoomed={isZoomed && url === photos[index]}
            onZoomChange={setIsZoomed}
          />
        )}
      />
    </PhotoScreen>
  );
}
