import { type PropsWithChildren, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PhotoThumbnail } from "@/components/photos/PhotoThumbnail";
import { AppPressable, Button, IconButton, Tag } from "@/components/ui";

import { useStyles } from "./styles";

/** The crop of a photo in the feed. */
const PREVIEW_ASPECT_RATIO = 4 / 3;

interface PhotoEditorProps extends PropsWithChildren {
  /** The first is the post's cover. */
  uris: string[];
  onMakeCover: (index: number) => void;
  onRemove: (index: number) => void;
}

/** The selected photo above a strip of thumbnails, which `children` continue. */
export function PhotoEditor({
  uris,
  onMakeCover,
  onRemove,
  children,
}: PhotoEditorProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [pressedUri, setPressedUri] = useState<string>();
  const selectedUri = uris.find((uri) => uri === pressedUri) ?? uris[0];
  if (!selectedUri) return null;

  const selectedIndex = uris.indexOf(selectedUri);
  return (
    <>
      <PhotoThumbnail
        uri={selectedUri}
        width="100%"
        aspectRatio={PREVIEW_ASPECT_RATIO}
      >
        <View style={styles.removeButton}>
          <IconButton
            icon="trash-outline"
            label={t("community.newPost.removePhoto", {
              position: selectedIndex + 1,
            })}
            onPress={() => onRemove(selectedIndex)}
          />
        </View>
        {uris.length > 1 && (
          <View style={styles.coverControl}>
            {selectedIndex === 0 ? (
              <Tag
                tone="primary"
                size="large"
                icon="image"
                label={t("community.newPost.cover")}
              />
            ) : (
              <Button
                variant="onHero"
                size="compact"
                icon="image-outline"
                label={t("community.newPost.makeCover")}
                onPress={() => onMakeCover(selectedIndex)}
              />
            )}
          </View>
        )}
      </PhotoThumbnail>
      <View style={styles.strip}>
        {uris.map((uri, index) => (
          <AppPressable
            key={uri}
            role="radio"
            aria-label={t("community.post.photo", {
              position: index + 1,
              total: uris.length,
            })}
            aria-checked={index === selectedIndex}
            onPress={() => setPressedUri(uri)}
            style={[
              styles.stripCell,
              index !== selectedIndex && styles.unselectedCell,
            ]}
          >
            <PhotoThumbnail uri={uri} width="100%">
              {index === selectedIndex && <View style={styles.selectionRing} />}
            </PhotoThumbnail>
          </AppPressable>
        ))}
        {children}
      </View>
    </>
  );
}
