import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CommunityRules } from "@/components/community/CommunityRules";
import { TopBar } from "@/components/navigation/TopBar";
import type { MainScreenProps } from "@/components/navigation/types";
import {
  AppText,
  Card,
  ListRow,
  Rayhan,
  Screen,
  ScreenContent,
} from "@/components/ui";
import { useServices } from "@/context/ServicesContext";

import { styles } from "./styles";

export function AboutScreen({
  navigation,
}: MainScreenProps<"About">): ReactNode {
  const { t } = useTranslation();
  const { appVersion } = useServices();

  return (
    <Screen>
      <TopBar title={t("account.about.title")} />
      <ScreenContent>
        <View style={styles.identity}>
          <Rayhan size={96} pose="happy" />
          <AppText variant="title" isCentered>
            {t("common.appName")}
          </AppText>
          <AppText color="textSecondary" isCentered>
            {t("account.about.tagline")}
          </AppText>
          <AppText variant="label" color="primary" isCentered>
            {t("account.about.version", { version: appVersion })}
          </AppText>
        </View>
        <Card isList>
          <ListRow
            icon="lock-closed-outline"
            title={t("account.privacy.title")}
            subtitle={t("account.privacy.hint")}
            onPress={() => navigation.navigate("PrivacyNotice")}
          />
          <ListRow
            icon="ribbon-outline"
            title={t("account.credits.title")}
            subtitle={t("account.credits.hint")}
            onPress={() => navigation.navigate("Credits")}
          />
        </Card>
        <View style={styles.section}>
          <AppText role="heading" variant="subheading">
            {t("account.about.rules")}
          </AppText>
          <CommunityRules />
        </View>
      </ScreenContent>
    </Screen>
  );
}
