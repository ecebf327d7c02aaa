import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText, Card, Icon, type IconName } from "@/components/ui";
import type { CatalogPlant } from "@gharsa/domain";

import { styles } from "./styles";

interface ConditionRowProps {
  icon: IconName;
  label: string;
  value: string;
}

function ConditionRow({ icon, label, value }: ConditionRowProps): ReactNode {
  return (
    <View accessible role="listitem" style={styles.condition}>
      <Icon name={icon} color="primary" />
      <AppText
        variant="bodySmall"
        color="textSecondary"
        style={styles.conditionLabel}
      >
        {label}
      </AppText>
      <AppText variant="labelStrong" style={styles.conditionValue}>
        {value}
      </AppText>
    </View>
  );
}

export function GrowingConditions({
  plant,
}: {
  plant: CatalogPlant;
}): ReactNode {
  const { t } = useTranslation();

  return (
    <Card role="list">
      <ConditionRow
        icon="thermometer-outline"
        label={t("catalog.facts.temperature")}
        value={t("catalog.facts.temperatureRange", {
          min: plant.minTempC,
          max: plant.maxTempC,
        })}
      />
      <ConditionRow
        icon="flame-outline"
        label={t("catalog.facts.heatTolerance")}
        value={t(`catalog.facts.tolerances.${plant.heatTolerance}`)}
      />
      <ConditionRow
        icon="beaker-outline"
        label={t("catalog.facts.saltTolerance")}
        value={t(`catalog.facts.tolerances.${plant.saltTolerance}`)}
      />
      <ConditionRow
        icon="cube-outline"
        label={t("catalog.facts.potSize")}
        value={t("catalog.facts.litres", { count: plant.minPotLitres })}
      />
      <ConditionRow
        icon="swap-horizontal-outline"
        label={t("catalog.facts.spacing")}
        value={t("catalog.facts.centimetres", { length: plant.spacingCm })}
      />
      {plant.daysToHarvest !== null && (
        <ConditionRow
          icon="basket-outline"
          label={t("catalog.facts.daysToHarvest")}
          value={t("calendar.dayCount", { count: plant.daysToHarvest })}
        />
      )}
    </Card>
  );
}
