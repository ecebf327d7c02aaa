import { useNavigation } from "@react-navigation/native";
import { Image } from "expo-image";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";

import { PageDots } from "@/components/photos/PageDots";
import { Pager } from "@/components/photos/Pager";
import { Icon } from "@/components/ui";
import { useServices } from "@/context/ServicesContext";

import { useStyles } from "./styles";

/** A post's photo pager. In a list, key it by the post, to reset its page. */
export function PostPhotos({ photos }: { photos: string[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { media } = useServices();
  const [index, setIndex] = useState(0);

  function renderPhoto(url: string): ReactNode {
    return (
      <Pressable
        key={url}
        role="button"
        aria-label={t("community.post.photo", {
          position: photos.indexOf(url) + 1,
          total: photos.length,
        })}
        onPress={() =>
          navigation.navigate("PostPhotoViewer", { photos, index })
        }
        style={styles.photo}
      >
        <Icon name="image-outline" size={32} color="outline" />
        <Image
          aria-hidden
          source={{ uri: media.resolveUri(url, "full") }}
          style={StyleSheet.absoluteFill}
        />
      </Pressable>
    );
  }

  if (photos.length === 1) {
    return <View style={styles.frame}>{photos.map(renderPhoto)}</View>;
  }

  return (
    <View style={styles.frame}>
      <Pager
        items={photos}
        index={index}
        onIndexChange={setIndex}
        getKey={(url) => url}
        renderItem={renderPhoto}
      />
      <PageDots
        pageCount={photos.length}
        pageIndex={index}
        style={styles.dots}
      />
    </View>
  );
}
