import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { TopBar } from "@/components/navigation/TopBar";
import {
  LoadErrorView,
  Screen,
  ScreenContent,
  SkeletonList,
  StatusView,
} from "@/components/ui";
import { useAppDispatch } from "@/hooks/useAppStore";
import { useGetOutboxItemsQuery } from "@/store/garden/historyApi";
import { syncWithBackend } from "@/store/sync/syncThunks";

import { OutboxSection } from "./OutboxSection";
import { RetryFooter } from "./RetryFooter";

const SKELETON_HEIGHTS = [64, 64, 64];

export function SyncStatusScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { data: items, isError, refetch } = useGetOutboxItemsQuery();
  const hasItems = !isError && items !== undefined && items.length > 0;

  function renderBody(): ReactNode {
    if (isError) return <LoadErrorView onRetry={refetch} />;
    if (!items) return <SkeletonList heights={SKELETON_HEIGHTS} />;
    if (!hasItems) {
      return (
        <StatusView
          pose="happy"
          title={t("profile.sync.syncedTitle")}
          message={t("profile.sync.syncedMessage")}
        />
      );
    }
    return (
      <>
        <OutboxSection state="rejected" items={items} />
        <OutboxSection state="pending" items={items} />
      </>
    );
  }

  return (
    <Screen>
      <TopBar title={t("profile.sync.title")} />
      <ScreenContent
        footer={hasItems && <RetryFooter />}
        onRefresh={() => dispatch(syncWithBackend())}
      >
        {renderBody()}
      </ScreenContent>
    </Screen>
  );
}
