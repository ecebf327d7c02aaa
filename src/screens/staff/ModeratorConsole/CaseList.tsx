import type { ListRenderItemInfo } from "@shopify/flash-list";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { PostSkeleton } from "@/components/community/PostSkeleton";
import { QueryList, StatusView } from "@/components/ui";
import type { QueueCase } from "@/helpers/community/types";
import { useGetModerationCasesInfiniteQuery } from "@/store/community/moderationApi";

import { CaseCard } from "./CaseCard";

/** The key stops a recycled row from keeping another case's sheet or error. */
function renderCase({ item }: ListRenderItemInfo<QueueCase>): ReactElement {
  return <CaseCard key={item.id} queueCase={item} />;
}

export function CaseList({
  status,
}: {
  status: "open" | "actioned";
}): ReactNode {
  const { t } = useTranslation();
  const query = useGetModerationCasesInfiniteQuery(status);

  return (
    <QueryList
      query={query}
      items={query.data?.pages.flat()}
      keyExtractor={({ id }) => id}
      renderItem={renderCase}
      skeleton={<PostSkeleton />}
      emptyState={
        <StatusView
          pose="happy"
          title={t(`community.moderation.empty.${status}.title`)}
          message={t(`community.moderation.empty.${status}.message`)}
        />
      }
    />
  );
}
