import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { TopBar } from "@/components/navigation/TopBar";
import {
  AppText,
  Card,
  Icon,
  Notice,
  Screen,
  ScreenContent,
} from "@/components/ui";

import { OperatorCard } from "./OperatorCard";
import { styles } from "./styles";

const TOPICS = [
  { key: "account", icon: "person-outline" },
  { key: "garden", icon: "leaf-outline" },
  { key: "location", icon: "location-outline" },
  { key: "photos", icon: "images-outline" },
  { key: "assistant", icon: "chatbubbles-outline" },
  { key: "community", icon: "people-outline" },
  { key: "orders", icon: "bag-handle-outline" },
  { key: "choices", icon: "options-outline" },
] as const;

export function PrivacyNoticeScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen>
      <TopBar title={t("account.privacy.title")} />
      <ScreenContent>
        <Notice
          tone="primary"
          icon="shield-checkmark"
          message={t("account.privacy.summary")}
        />
        <OperatorCard />
        {TOPICS.map(({ key, icon }) => (
          <Card key={key} style={styles.topic}>
            <View style={styles.heading}>
              <Icon name={icon} color="primary" />
              <AppText role="heading" variant="subheading" style={styles.title}>
                {t(`account.privacy.topics.${key}.title`)}
              </AppText>
            </View>
            <AppText variant="bodySmall" color="textSecondary">
              {t(`account.privacy.topics.${key}.message`)}
            </AppText>
          </Card>
        ))}
      </ScreenContent>
    </Screen>
  );
}
