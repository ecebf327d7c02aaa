import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText, Rayhan, type RayhanPose } from "@/components/ui";
import type { AssistantMode } from "@gharsa/domain";

import { useStyles } from "./styles";

const POSES: Record<AssistantMode, RayhanPose> = {
  ask: "happy",
  identify: "thinking",
  diagnose: "concerned",
};

export function IntroCard({ mode }: { mode: AssistantMode }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.card}>
      <View style={styles.texts}>
        <AppText role="heading" variant="heading" color="onHero">
          {t(`assistant.intro.${mode}.title`)}
        </AppText>
        <AppText variant="bodySmall" color="heroHighlight">
          {t(`assistant.intro.${mode}.message`)}
        </AppText>
      </View>
      <View style={styles.disc}>
        <Rayhan pose={POSES[mode]} size={80} />
      </View>
    </View>
  );
}
