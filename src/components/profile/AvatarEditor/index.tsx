import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PhotoCaptureSheet } from "@/components/photos/PhotoCaptureSheet";
import { RejectedPhotoNotice } from "@/components/photos/RejectedPhotoNotice";
import { UploadStatus } from "@/components/photos/UploadStatus";
import { AppPressable, Icon } from "@/components/ui";
import { useServices } from "@/context/ServicesContext";
import { resolvePhotoUri } from "@/helpers/photos/resolvePhotoUri";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { type PhotoChange, savePhotoChange } from "@/store/garden/photoThunks";
import { selectProfile } from "@/store/profile/profileSlice";

import { Avatar } from "../Avatar";

import { useStyles } from "./styles";

const AVATAR_SIZE = 96;

/** The signed-in user's avatar, centred, with its upload status under it. */
export function AvatarEditor(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const services = useServices();
  const dispatch = useAppDispatch();
  const { displayName = "", avatar } = useAppSelector(selectProfile);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function saveAvatar(change: PhotoChange): Promise<void> {
    return dispatch(savePhotoChange({ type: "avatar" }, change));
  }

  const removal = {
    confirmationMessage: t("photos.avatar.removalMessage"),
    onRemove: () => saveAvatar({ kind: "remove" }),
  };

  return (
    <View style={styles.container}>
      <AppPressable
        aria-label={t(avatar ? "photos.avatar.change" : "photos.avatar.add")}
        onPress={() => setIsSheetOpen(true)}
        style={styles.centered}
      >
        <Avatar
          name={displayName}
          uri={avatar && resolvePhotoUri(services, avatar, "thumbnail")}
          size={AVATAR_SIZE}
        />
        <View style={styles.badge}>
          <Icon name="camera" size={16} color="onPrimary" />
        </View>
      </AppPressable>
      {avatar?.source === "local" && (
        <View style={styles.centered}>
          <UploadStatus photo={avatar} />
        </View>
      )}
      <RejectedPhotoNotice photo={avatar} />
      {isSheetOpen && (
        <PhotoCaptureSheet
          title={t("photos.avatar.title")}
          initialFacing="front"
          removal={avatar ? removal : undefined}
          onCapture={([photo]) =>
            saveAvatar({ kind: "replace", sourceUri: photo.uri })
          }
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}
