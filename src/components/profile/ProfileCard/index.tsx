import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { RejectedPhotoNotice } from "@/components/photos/RejectedPhotoNotice";
import { UploadStatus } from "@/components/photos/UploadStatus";
import { AppText, IconButton, Tag } from "@/components/ui";
import { isolateLeftToRight } from "@/helpers/text/isolateLeftToRight";
import { useAppSelector } from "@/hooks/useAppStore";
import {
  selectAccount,
  selectProfile,
  selectStaffRole,
} from "@/store/profile/profileSlice";

import { AvatarEditor } from "../AvatarEditor";

import { GardenStatistics } from "./GardenStatistics";
import { ProfileCover } from "./ProfileCover";
import { useStyles } from "./styles";

/** The signed-in gardener, and a summary of their garden. */
export function ProfileCard(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { email } = useAppSelector(selectAccount);
  const { displayName, avatar } = useAppSelector(selectProfile);
  const staffRole = useAppSelector(selectStaffRole);

  return (
    <View style={styles.card}>
      <ProfileCover />
      <View style={styles.body}>
        <View style={styles.avatar}>
          <AvatarEditor />
        </View>
        <UploadStatus photo={avatar} />
        <RejectedPhotoNotice photo={avatar} />
        <View style={styles.identity}>
          <View style={styles.names}>
            <AppText role="heading" variant="heading">
              {displayName}
            </AppText>
            <AppText variant="bodySmall" color="textSecondary">
              {isolateLeftToRight(email)}
            </AppText>
          </View>
          <IconButton
            icon="create-outline"
            variant="tonal"
            label={t("profile.name.title")}
            onPress={() => navigation.navigate("NameEditor")}
          />
        </View>
        {staffRole && (
          <Tag
            tone="primary"
            icon="shield-checkmark"
            label={t(`profile.roles.${staffRole}`)}
          />
        )}
        <GardenStatistics />
      </View>
    </View>
  );
}
