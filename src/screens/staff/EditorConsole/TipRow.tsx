import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppPressable, AppText, Card, ChipGroup, Tag } from "@/components/ui";
import { formatDayHeading } from "@/helpers/calendar/formatDate";
import { useLanguage } from "@/hooks/ui/useLanguage";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectToday } from "@/store/device/deviceSlice";
import { type DailyTip, getLocalizedField } from "@gharsa/domain";

import { useStyles } from "./styles";
import { TipPicture } from "./TipPicture";

export function TipRow({ tip }: { tip: DailyTip }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  const conditionLabels: string[] = [
    ...tip.seasons.map((season) => t(`editor.tips.seasons.${season}`)),
    ...tip.weatherConditions.map((condition) =>
      t(`editor.tips.weather.${condition}`)
    ),
    ...tip.categories.map((category) => t(`catalog.categories.${category}`)),
  ];
  if (tip.plantIds.length > 0) {
    conditionLabels.push(
      t("catalog.plantCount", { count: tip.plantIds.length })
    );
  }

  return (
    <AppPressable
      onPress={() => navigation.navigate("TipEditor", { content: tip })}
    >
      <Card style={styles.tip}>
        <TipPicture tip={tip} />
        <View style={styles.tipTexts}>
          <AppText variant="bodySmall">
            {getLocalizedField(tip, "text", language)}
          </AppText>
          {tip.date === null ? (
            <ChipGroup>
              <Tag
                tone="primary"
                icon="repeat"
                label={t("editor.tips.schedules.rotation")}
              />
              {conditionLabels.map((label) => (
                <Tag key={label} label={label} />
              ))}
            </ChipGroup>
          ) : (
            <ChipGroup>
              <Tag
                tone={tip.date < today ? "neutral" : "warning"}
                icon="calendar-outline"
                label={formatDayHeading(t, tip.date, today)}
              />
            </ChipGroup>
          )}
        </View>
      </Card>
    </AppPressable>
  );
}
