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
import type { Gardener } from "@/helpers/community/types";
import { useGetFollowListInfiniteQuery } from "@/store/community/gardenerApi";

function renderGardener({ item }: ListRenderItemInfo<Gardener>): ReactElement {
  return (
    <GardenerRow>
      <GardenerLink gardener={item} />
      <FollowButton gardener={item} />
    </GardenerRow>
  );
}

export function FollowListScreen({
  route,
}: TabStackScreenProps<"FollowList">): ReactNode {
  const { relation } = route.params;
  const { t } = useTranslation();
  const query = useGetFollowListInfiniteQuery(route.params);

  return (
    <Screen>
      <TopBar title={t(`community.gardener.${relation}`)} />
      <QueryList
        query={query}
        items={query.currentData?.pages.flat()}
        keyExtractor={({ id }) => id}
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
