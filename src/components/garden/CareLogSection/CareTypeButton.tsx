import { useNavigation } from "@react-navigation/native";
import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppPressable, AppText, Artwork, Icon } from "@/components/ui";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectToday } from "@/store/device/deviceSlice";
import {
  type CalendarDate,
  type CareType,
  getDayDifference,
} from "@gharsa/domain";

import { useStyles } from "./styles";

interface CareTypeButtonProps {
  plantId: string;
  type: CareType;
  /** Newest first; undefined while loading. */
  dates: CalendarDate[] | undefined;
}

function formatLastCare(
  t: TFunction,
  [lastDate]: CalendarDate[],
  today: CalendarDate
): string {
  if (!lastDate) return t("care.never");

  const count = getDayDifference(lastDate, today);
  return count > 0 ? t("care.daysAgo", { count }) : t("calendar.today");
}

/** Says when a type of care was last logged, and opens the form to log it. */
export function CareTypeButton({
  plantId,
  type,
  dates,
}: CareTypeButtonProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  const lastCareText = dates ? formatLastCare(t, dates, today) : "–";

  return (
    <AppPressable
      aria-label={t(`care.logActions.${type}`, { when: lastCareText })}
      onPress={() => navigation.navigate("CareLogEditor", { plantId, type })}
      style={styles.typeButton}
    >
      <Artwork name={`care-${type}`} size={48} />
      <AppText variant="label" isCentered style={styles.typeLabel}>
        {t(`care.types.${type}`)}
      </AppText>
      <AppText variant="caption" color="textSecondary" isCentered>
        {lastCareText}
      </AppText>
      <View style={styles.addIcon}>
        <Icon name="add-circle" color="primary" />
      </View>
    </AppPressable>
  );
}
