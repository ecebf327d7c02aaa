import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText, Button, Card, Icon } from "@/components/ui";
import {
  formatClimate,
  formatSowingMonths,
} from "@/helpers/catalog/formatSowing";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectSowingContext } from "@/store/catalog/sowingSelectors";
import { type CatalogPlant, getSowingMonths } from "@gharsa/domain";

import { SowingTag } from "../SowingTag";

import { MonthStrip } from "./MonthStrip";
import { useStyles } from "./styles";

interface SowingCalendarProps {
  plant: CatalogPlant;
  isPreview?: boolean;
}

export function SowingCalendar({
  plant,
  isPreview = false,
}: SowingCalendarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const context = useAppSelector(selectSowingContext);
  const months = getSowingMonths(
    plant,
    context.climate,
    context.isSouthernHemisphere
  );

  return (
    <Card style={styles.card}>
      <SowingTag plant={plant} />
      <AppText variant="bodyStrong">{formatSowingMonths(t, months)}</AppText>
      <MonthStrip sowingMonths={months} currentMonth={context.month} />
      <View style={styles.climateRow}>
        <Icon name="earth-outline" size={16} color="textSecondary" />
        <AppText variant="caption" color="textSecondary" style={styles.climate}>
          {formatClimate(t, context)}
        </AppText>
        {!isPreview && (
          <Button
            variant="text"
            size="compact"
            label={t("catalog.sowing.change")}
            accessibleName={t("catalog.sowing.changeClimate")}
            onPress={() => navigation.navigate("Profile")}
            style={styles.changeButton}
          />
        )}
      </View>
    </Card>
  );
}
