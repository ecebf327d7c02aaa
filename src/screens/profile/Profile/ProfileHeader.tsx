import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AvatarEditor } from "@/components/profile/AvatarEditor";
import { AppText, Tag } from "@/components/ui";
import { isolateLeftToRight } from "@/helpers/text/isolateLeftToRight";
import { useAppSelector } from "@/hooks/useAppStore";
import {
  selectAccount,
  selectProfile,
  selectStaffRole,
} from "@/store/profile/profileSlice";

import { styles } from "./styles";

export function ProfileHeader(): ReactNode {
  const { t } = useTranslation();
  const { email } = useAppSelector(selectAccount);
  const { displayName } = useAppSelector(selectProfile);
  const staffRole = useAppSelector(selectStaffRole);

  return (
    <View style={styles.header}>
      <AvatarEditor />
      <View style={styles.identity}>
        <AppText role="heading" variant="heading" isCentered>
          {displayName}
        </AppText>
        <AppText variant="bodySmall" color="textSecondary" isCentered>
          {isolateLeftToRight(email)}
        </AppText>
      </View>
      {staffRole && (
        <View>
          <Tag
            size="large"
            tone="primary"
            icon="shield-checkmark"
            label={t(`profile.roles.${staffRole}`)}
          />
        </View>
      )}
    </View>
  );
}
