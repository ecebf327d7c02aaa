import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { DirectionalText, AppText } from "@/components/ui";
import { COMPACT_MAX_FONT_SCALE } from "@/theme";
import type { Diagnosis } from "@gharsa/domain";

import { useStyles } from "./styles";

export function Treatment({ diagnosis }: { diagnosis: Diagnosis }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <>
      <DirectionalText variant="bodySmall" color="textSecondary">
        {diagnosis.symptoms}
      </DirectionalText>
      <AppText role="heading" variant="labelStrong">
        {t("assistant.diagnosis.steps")}
      </AppText>
      {diagnosis.steps.map((step, index) => (
        <View key={step} accessible role="listitem" style={styles.step}>
          <View style={styles.stepNumber}>
            <AppText
              variant="labelStrong"
              color="primary"
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {index + 1}
            </AppText>
          </View>
          <DirectionalText variant="bodySmall" style={styles.stepText}>
            {step}
          </DirectionalText>
        </View>
      ))}
      <View style={styles.section}>
        <AppText role="heading" variant="labelStrong">
          {t("assistant.diagnosis.prevention")}
        </AppText>
        <DirectionalText variant="bodySmall">
          {diagnosis.prevention}
        </DirectionalText>
      </View>
    </>
  );
}
