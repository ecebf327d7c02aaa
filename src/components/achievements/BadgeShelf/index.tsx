import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { AppText, ChipRow, Skeleton } from "@/components/ui";
import { useGetBadgesQuery } from "@/store/achievements/badgesApi";
import type { Badge } from "@gharsa/domain";

import { BadgeSheet } from "../BadgeSheet";
import { BadgeTile } from "../BadgeTile";
import { QueryErrorNotice } from "../QueryErrorNotice";

interface BadgeShelfProps {
  /** In the order in which they were earned. */
  badgeIds: string[];
}

/** A gardener's badges, newest first. Renders nothing without any. */
export function BadgeShelf({ badgeIds }: BadgeShelfProps): ReactNode {
  const { t } = useTranslation();
  const query = useGetBadgesQuery(undefined, { skip: badgeIds.length === 0 });
  const [openBadge, setOpenBadge] = useState<Badge | null>(null);

  if (badgeIds.length === 0) return null;
  if (!query.data) {
    return query.isError ? (
      <QueryErrorNotice query={query} />
    ) : (
      <Skeleton height={86} />
    );
  }

  const badges = query.data
    .filter(({ id }) => badgeIds.includes(id))
    .sort(
      (first, second) =>
        badgeIds.indexOf(second.id) - badgeIds.indexOf(first.id)
    );

  return (
    <>
      <AppText role="heading" variant="subheading">
        {t("achievements.badges.title")}
      </AppText>
      <ChipRow>
        {badges.map((badge) => (
          <BadgeTile
            key={badge.id}
            badge={badge}
            width={80}
            artworkSize={64}
            onPress={() => setOpenBadge(badge)}
          />
        ))}
      </ChipRow>
      {openBadge && (
        <BadgeSheet badge={openBadge} onClose={() => setOpenBadge(null)} />
      )}
    </>
  );
}
