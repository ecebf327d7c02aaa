import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { WelcomeScene } from "@/components/auth/WelcomeScene";
import { AppText, Button, Icon, Screen, ScreenContent } from "@/components/ui";
import { useServices } from "@/context/ServicesContext";
import { switchLanguage } from "@/helpers/settings/language";
import { useLanguage } from "@/hooks/ui/useLanguage";
import { LANGUAGE_OPTIONS } from "@/i18n/languageOptions";

import type { SignInScreenProps } from "../types";

import { useStyles } from "./styles";

const FEATURES = [
  { name: "weather", icon: "partly-sunny" },
  { name: "guides", icon: "book" },
  { name: "history", icon: "camera" },
] as const;

export function WelcomeScreen({
  navigation,
}: SignInScreenProps<"Welcome">): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { layoutDirection } = useServices();
  const language = useLanguage();
  const otherLanguages = LANGUAGE_OPTIONS.filter(
    ({ value }) => value !== language
  );

  return (
    <Screen>
      <View style={styles.header}>
        <Icon name="leaf" size={24} color="primary" />
        <AppText variant="heading" color="primary" style={styles.label}>
          {t("common.appName")}
        </AppText>
        {otherLanguages.map(({ value, label }) => (
          <Button
            key={value}
            variant="neutral"
            size="compact"
            icon="globe-outline"
            label={label}
            onPress={() => switchLanguage(value, layoutDirection)}
          />
        ))}
      </View>
      <ScreenContent
        footer={
          <Button
            icon="mail-outline"
            label={t("auth.welcome.action")}
            onPress={() => navigation.navigate("Email")}
          />
        }
      >
        <WelcomeScene />
        <View style={styles.features}>
          <AppText role="heading" variant="title">
            {t("auth.welcome.title")}
          </AppText>
          {FEATURES.map(({ name, icon }) => (
            <View key={name} style={styles.feature}>
              <View style={styles.featureIcon}>
                <Icon name={icon} size={16} color="primary" />
              </View>
              <AppText variant="bodySmall" style={styles.label}>
                {t(`auth.welcome.features.${name}`)}
              </AppText>
            </View>
          ))}
        </View>
      </ScreenContent>
    </Screen>
  );
}
