import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PermissionNotice } from "@/components/profile/PermissionNotice";
import { SwitchRow } from "@/components/ui";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { selectNotificationPermission } from "@/store/device/deviceSlice";
import { selectAreRemindersActive } from "@/store/garden/reminderThunks";
import { setRemindersEnabled } from "@/store/profile/profileThunks";

import { styles } from "./styles";

export function RemindersRow(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const areRemindersActive = useAppSelector(selectAreRemindersActive);
  const permission = useAppSelector(selectNotificationPermission);

  return (
    <>
      <SwitchRow
        icon="notifications-outline"
        title={t("profile.reminders.title")}
        subtitle={t("profile.reminders.hint")}
        value={areRemindersActive}
        onChange={(isEnabled) => dispatch(setRemindersEnabled(isEnabled))}
      />
      {permission === "denied" && (
        <View style={styles.rowNotice}>
          <PermissionNotice
            icon="notifications-off-outline"
            message={t("profile.reminders.denied")}
          />
        </View>
      )}
    </>
  );
}
