import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ElapsedTime } from "@/components/community/ElapsedTime";
import { AppText, DirectionalText, Rayhan } from "@/components/ui";
import type { ModerationCase } from "@gharsa/domain";

import { useStyles } from "./styles";

/** The gardener who asked stays unnamed, as every reporter does. */
export function ReportedAnswer({
  queueCase: { questionText, text, createdAt },
}: {
  queueCase: ModerationCase;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <>
      <View style={styles.row}>
        <Rayhan size={42} />
        <View style={styles.fill}>
          <AppText variant="bodyStrong">{t("assistant.name")}</AppText>
          <ElapsedTime instant={createdAt} />
        </View>
      </View>
      {questionText !== null && (
        <View style={styles.question}>
          <AppText variant="caption" color="textSecondary">
            {t("community.moderation.question")}
          </AppText>
          <DirectionalText variant="bodySmall">{questionText}</DirectionalText>
        </View>
      )}
      <DirectionalText>{text}</DirectionalText>
    </>
  );
}
