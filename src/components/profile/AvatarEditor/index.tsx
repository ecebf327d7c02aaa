import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PhotoCaptureSheet } from "@/components/photos/PhotoCaptureSheet";
import { AppPressable, Icon } from "@/components/ui";
import { useAvatarUri } from "@/hooks/profile/useAvatarUri";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { type PhotoChange, savePhotoChange } from "@/store/garden/photoThunks";
import { selectProfile } from "@/store/profile/profileSlice";

import { Avatar } from "../Avatar";

import { useStyles } from "./styles";

const AVATAR_SIZE = 80;

/** The signed-in user's avatar. Pressing it changes the photo. */
export function AvatarEditor(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const avatarUri = useAvatarUri();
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
    <>
      <AppPressable
        aria-label={t(avatar ? "photos.avatar.change" : "photos.avatar.add")}
        onPress={() => setIsSheetOpen(true)}
        style={styles.ring}
      >
        <Avatar name={displayName} uri={avatarUri} size={AVATAR_SIZE} />
        <View style={styles.badge}>
          <Icon name="camera" size={16} color="onPrimary" />
        </View>
      </AppPressable>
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
    </>
  );
}
