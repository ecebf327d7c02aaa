import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { GardenerLabel } from "@/components/community/GardenerLink";
import {
  GardenerRow,
  GardenerRowSkeleton,
} from "@/components/community/GardenerRow";
import { Button, QueryList, StatusView } from "@/components/ui";
import { getGardenerName } from "@/helpers/community/getGardenerName";
import type { WithAuthor } from "@/helpers/community/types";
import { useToastAction } from "@/hooks/community/useToastAction";
import { useGetSuspensionsInfiniteQuery } from "@/store/community/moderationApi";
import type { Suspension } from "@gharsa/domain";

import { useSuspension } from "./useSuspension";

function SuspensionRow({
  suspension,
}: {
  suspension: WithAuthor<Suspension>;
}): ReactNode {
  const { t } = useTranslation();
  const { author, createdAt } = suspension;
  const setSuspended = useSuspension(author);
  const { runAction, isRunning } = useToastAction(() => setSuspended(false));

  return (
    <GardenerRow
      action={
        <Button
          size="compact"
          variant="secondary"
          label={t("community.moderation.lift")}
          accessibleName={t("community.moderation.liftName", {
            name: getGardenerName(t, author),
          })}
          isLoading={isRunning}
          onPress={runAction}
        />
      }
    >
      <GardenerLabel gardener={author} instant={createdAt} />
    </GardenerRow>
  );
}

export function SuspensionList(): ReactNode {
  const { t } = useTranslation();
  const query = useGetSuspensionsInfiniteQuery();

  return (
    <QueryList
      query={query}
      items={query.data?.pages.flat()}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <SuspensionRow suspension={item} />}
      skeleton={<GardenerRowSkeleton />}
      emptyState={
        <StatusView
          pose="happy"
          title={t("community.moderation.empty.suspended.title")}
          message={t("community.moderation.empty.suspended.message")}
        />
      }
    />
  );
}
