import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText, Card, ListRow } from "@/components/ui";
import { SPACING } from "@/theme";

const RULES = [
  { key: "kindness", icon: "heart-outline" },
  { key: "topic", icon: "leaf-outline" },
  { key: "privacy", icon: "camera-outline" },
  { key: "safety", icon: "shield-checkmark-outline" },
] as const;
const CONTAINER_STYLE = { gap: SPACING.md };

export function CommunityRules(): ReactNode {
  const { t } = useTranslation();

  return (
    <View style={CONTAINER_STYLE}>
      <Card isList>
        {RULES.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`community.rules.${key}.title`)}
            subtitle={t(`community.rules.${key}.message`)}
          />
        ))}
      </Card>
      <AppText variant="caption" color="textSecondary">
        {t("community.rules.enforcement")}
      </AppText>
    </View>
  );
}
