import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText, Button, Card, Rayhan } from "@/components/ui";

import { styles } from "./styles";

/** Lower than a `StatusView`, so that its button fits under the suggestions. */
export function EmptyFollowingCard({
  onShowAll,
}: {
  onShowAll: () => void;
}): ReactNode {
  const { t } = useTranslation();

  return (
    <Card>
      <View style={styles.invitation}>
        <Rayhan pose="happy" size={72} />
        <View style={styles.fill}>
          <AppText role="heading" variant="subheading">
            {t("community.feed.emptyFollowingTitle")}
          </AppText>
          <AppText variant="bodySmall" color="textSecondary">
            {t("community.feed.emptyFollowingMessage")}
          </AppText>
        </View>
      </View>
      <Button
        size="compact"
        variant="secondary"
        label={t("community.feed.showAll")}
        onPress={onShowAll}
      />
    </Card>
  );
}
