import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { BottomSheet, Card, ListRow, Notice, Tag } from "@/components/ui";
import {
  MAX_DAILY_CARE_POINTS,
  POINTS_PER_CARE_LOG,
  POINTS_PER_POST,
} from "@gharsa/domain";

function PointsTag({ count }: { count: number }): ReactNode {
  const { t } = useTranslation();

  return (
    <View>
      <Tag tone="warning" label={t("achievements.points", { count })} />
    </View>
  );
}

export function PointRulesSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();

  return (
    <BottomSheet
      title={t("achievements.leaderboard.rules.title")}
      onClose={onClose}
    >
      <Card isList>
        <ListRow
          icon="water"
          tone="water"
          title={t("achievements.leaderboard.rules.care")}
          subtitle={t("achievements.leaderboard.rules.careHint", {
            points: t("achievements.points", { count: MAX_DAILY_CARE_POINTS }),
          })}
          trailing={<PointsTag count={POINTS_PER_CARE_LOG} />}
        />
        <ListRow
          icon="camera"
          title={t("achievements.leaderboard.rules.post")}
          subtitle={t("achievements.leaderboard.rules.postHint")}
          trailing={<PointsTag count={POINTS_PER_POST} />}
        />
        <ListRow
          icon="ribbon"
          tone="warning"
          title={t("achievements.leaderboard.rules.challenge")}
          subtitle={t("achievements.leaderboard.rules.challengeHint")}
        />
      </Card>
      <Notice
        icon="time-outline"
        message={t("achievements.leaderboard.rules.reset")}
      />
    </BottomSheet>
  );
}
