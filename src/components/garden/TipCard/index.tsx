import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText, Rayhan } from "@/components/ui";
import { useLanguage } from "@/hooks/ui/useLanguage";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { selectToday } from "@/store/device/deviceSlice";
import { selectTodaysTip } from "@/store/garden/tipSelectors";
import { updateSettings } from "@/store/profile/profileThunks";
import { getLocalizedField } from "@gharsa/domain";

import { useStyles } from "./styles";

export function TipCard(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const tip = useAppSelector(selectTodaysTip);
  const tipId = tip?.id;

  useEffect(() => {
    if (tipId)
      void dispatch(updateSettings({ pinnedTip: { date: today, tipId } }));
  }, [dispatch, tipId, today]);

  if (!tip) return null;

  return (
    <View accessible style={styles.card}>
      <Rayhan size={60} />
      <View style={styles.texts}>
        <AppText variant="labelStrong" color="warning">
          {t("garden.tipTitle")}
        </AppText>
        <AppText variant="bodySmall">
          {getLocalizedField(tip, "text", language)}
        </AppText>
      </View>
    </View>
  );
}
