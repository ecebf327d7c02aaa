import { useNavigation } from "@react-navigation/native";
import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText, Card, ListRow } from "@/components/ui";
import { formatDayHeading, formatTime } from "@/helpers/calendar/formatDate";
import { formatHarvestAmount } from "@/helpers/garden/formatHarvest";
import type { CareLogDay } from "@/helpers/garden/groupCareLogs";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectTimeZone, selectToday } from "@/store/device/deviceSlice";
import type { CareLog } from "@gharsa/domain";

import { SyncMarker } from "../SyncMarker";

import { CARE_ICONS } from "./careIcons";
import { useStyles } from "./styles";

function formatLogTitle(
  t: TFunction,
  { type, quantity, unit }: CareLog
): string {
  const amount = quantity && unit ? formatHarvestAmount(t, quantity, unit) : "";
  return t(`care.entries.${type}`, { amount });
}

export function CareLogDayCard({ day }: { day: CareLogDay }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  const timeZone = useAppSelector(selectTimeZone);

  return (
    <View style={styles.day}>
      <AppText role="heading" variant="label" color="textSecondary">
        {formatDayHeading(t, day.date, today)}
      </AppText>
      <Card isList>
        {day.logs.map((log) => (
          <ListRow
            key={log.id}
            {...CARE_ICONS[log.type]}
            title={formatLogTitle(t, log)}
            subtitle={[formatTime(t, log.at, timeZone), log.note]
              .filter(Boolean)
              .join("\n")}
            onPress={() =>
              navigation.navigate("CareLogEditor", {
                plantId: log.userPlantId,
                careLog: log,
              })
            }
            trailing={<SyncMarker syncState={log.syncState} showsSynced />}
          />
        ))}
        {day.rain && (
          <ListRow
            {...CARE_ICONS.rain}
            title={t("care.entries.rain", { mm: Math.round(day.rain.mm) })}
            subtitle={t("care.rainHint")}
          />
        )}
      </Card>
    </View>
  );
}
