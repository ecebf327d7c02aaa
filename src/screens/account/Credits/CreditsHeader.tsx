import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText, Card, ListRow } from "@/components/ui";

import { styles } from "./styles";

const SOURCES = [
  { key: "content", icon: "sparkles-outline" },
  { key: "cities", icon: "earth-outline" },
  { key: "font", icon: "text-outline" },
  { key: "icons", icon: "shapes-outline" },
] as const;

export function CreditsHeader(): ReactNode {
  const { t } = useTranslation();

  return (
    <View style={styles.header}>
      <Card isList>
        {SOURCES.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`account.credits.sources.${key}.title`)}
            subtitle={t(`account.credits.sources.${key}.message`)}
          />
        ))}
      </Card>
      <View>
        <AppText role="heading" variant="subheading">
          {t("account.credits.photosTitle")}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {t("account.credits.photosHint")}
        </AppText>
      </View>
    </View>
  );
}
