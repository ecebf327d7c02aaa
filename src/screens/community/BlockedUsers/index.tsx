import type { ListRenderItemInfo } from "@shopify/flash-list";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { GardenerLabel } from "@/components/community/GardenerLink";
import {
  GardenerRow,
  GardenerRowSkeleton,
} from "@/components/community/GardenerRow";
import { UnblockButton } from "@/components/community/UnblockButton";
import { TopBar } from "@/components/navigation/TopBar";
import { QueryList, Screen, StatusView } from "@/components/ui";
import type { Gardener } from "@/helpers/community/types";
import { useGetBlockedGardenersQuery } from "@/store/community/gardenerApi";

function renderBlockedGardener({
  item,
}: ListRenderItemInfo<Gardener>): ReactElement {
  return (
    <GardenerRow action={<UnblockButton gardener={item} />}>
      <GardenerLabel gardener={item} />
    </GardenerRow>
  );
}

export function BlockedUsersScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useGetBlockedGardenersQuery();

  return (
    <Screen>
      <TopBar title={t("community.block.listTitle")} />
      <QueryList
        query={query}
        items={query.data}
        keyExtractor={({ id }) => id}
        renderItem={renderBlockedGardener}
        skeleton={<GardenerRowSkeleton />}
        emptyState={
          <StatusView
            pose="happy"
            title={t("community.block.emptyTitle")}
            message={t("community.block.emptyMessage")}
          />
        }
      />
    </Screen>
  );
}
