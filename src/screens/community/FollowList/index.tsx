import type { ListRenderItemInfo } from "@shopify/flash-list";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { FollowButton } from "@/components/community/FollowButton";
import { GardenerLink } from "@/components/community/GardenerLink";
import {
  GardenerRow,
  GardenerRowSkeleton,
} from "@/components/community/GardenerRow";
import { TopBar } from "@/components/navigation/TopBar";
import type { TabStackScreenProps } from "@/components/navigation/types";
import { QueryList, Screen, StatusView } from "@/components/ui";
import type { FollowListItem } from "@/helpers/community/types";
import { useUnblockedItems } from "@/hooks/community/useUnblockedItems";
import { useGetFollowListInfiniteQuery } from "@/store/community/gardenerApi";

/** The key stops a recycled row from showing another row's progress. */
function renderGardener({
  item,
}: ListRenderItemInfo<FollowListItem>): ReactElement {
  return (
    <GardenerRow
      action={<FollowButton key={item.userId} gardener={item.author} />}
    >
      <GardenerLink gardener={item.author} />
    </GardenerRow>
  );
}

export function FollowListScreen({
  route,
}: TabStackScreenProps<"FollowList">): ReactNode {
  const { relation } = route.params;
  const { t } = useTranslation();
  const { query, items } = useUnblockedItems(
    useGetFollowListInfiniteQuery(route.params)
  );

  return (
    <Screen>
      <TopBar title={t(`community.gardener.${relation}`)} />
      <QueryList
        query={query}
        items={items}
        keyExtractor={({ userId }) => userId}
        renderItem={renderGardener}
        skeleton={<GardenerRowSkeleton />}
        emptyState={
          <StatusView
            title={t(`community.gardener.empty.${relation}.title`)}
            message={t(`community.gardener.empty.${relation}.message`)}
          />
        }
      />
    </Screen>
  );
}
