import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { BadgeArtwork } from "@/components/achievements/BadgeArtwork";
import {
  Card,
  ListRow,
  QueryList,
  SkeletonList,
  StatusView,
} from "@/components/ui";
import { formatBadgeGoal } from "@/helpers/achievements/formatAchievements";
import { useLanguage } from "@/hooks/ui/useLanguage";
import { useGetBadgesQuery } from "@/store/achievements/badgesApi";
import { type Badge, BADGE_RULES, getLocalizedField } from "@gharsa/domain";

function compareBadges(first: Badge, second: Badge): number {
  return (
    BADGE_RULES.indexOf(first.rule) - BADGE_RULES.indexOf(second.rule) ||
    first.threshold - second.threshold
  );
}

export function BadgeList(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const query = useGetBadgesQuery();

  return (
    <QueryList
      query={query}
      items={query.data && [...query.data].sort(compareBadges)}
      keyExtractor={({ id }) => id}
      renderItem={({ item: badge }) => (
        <Card isList>
          <ListRow
            leading={<BadgeArtwork artwork={badge.artwork} size={56} />}
            title={getLocalizedField(badge, "title", language)}
            subtitle={formatBadgeGoal(t, badge)}
            onPress={() =>
              navigation.navigate("BadgeEditor", { content: badge })
            }
          />
        </Card>
      )}
      skeleton={<SkeletonList heights={[80, 80, 80, 80, 80]} />}
      emptyState={
        <StatusView
          title={t("editor.badges.emptyTitle")}
          message={t("editor.badges.emptyMessage")}
        />
      }
    />
  );
}
