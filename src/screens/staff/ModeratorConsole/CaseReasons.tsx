import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText, Icon } from "@/components/ui";
import {
  countReports,
  type ModerationCase,
  REPORT_REASONS,
} from "@gharsa/domain";

import { useStyles } from "./styles";

/** What was reported, how often and why. */
export function CaseReasons({
  queueCase,
}: {
  queueCase: ModerationCase;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { target, reasonCounts } = queueCase;
  const targetText = t(`community.moderation.targets.${target.type}`);
  const countText = t("community.moderation.reportCount", {
    count: countReports(queueCase),
  });

  return (
    <View accessible style={styles.reasons}>
      <View style={styles.flag}>
        <Icon name="flag" size={18} color="warning" />
      </View>
      <View style={styles.fill}>
        <AppText variant="labelStrong">{`${targetText} · ${countText}`}</AppText>
        {REPORT_REASONS.filter((reason) => reasonCounts[reason]).map(
          (reason) => (
            <AppText key={reason} variant="caption" color="warning">
              {`${t(`community.report.reasons.${reason}`)} (${reasonCounts[reason]})`}
            </AppText>
          )
        )}
      </View>
    </View>
  );
}
