import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card, ListRow, StatusView } from "@/components/ui";
import type { OutboxItem } from "@/helpers/database";
import { useAppSelector } from "@/hooks/useAppStore";
import {
  selectPendingCount,
  selectRejectedCount,
} from "@/store/sync/syncSlice";

import { OutboxItemRow } from "./OutboxItemRow";

interface OutboxSectionProps {
  state: OutboxItem["state"];
  /** The first page of the outbox, in every state. */
  items: OutboxItem[];
}

export function OutboxSection({ state, items }: OutboxSectionProps): ReactNode {
  const { t } = useTranslation();
  const count = useAppSelector(
    state === "pending" ? selectPendingCount : selectRejectedCount
  );
  const listedItems = items.filter((item) => item.state === state);
  const unlistedCount = count - listedItems.length;
  if (count === 0) return null;

  return (
    <View>
      <StatusView
        size="compact"
        pose={state === "pending" ? "thinking" : "concerned"}
        title={t(`profile.sync.${state}Count`, { count })}
        message={t(`profile.sync.hints.${state}`)}
      />
      <Card isList>
        {listedItems.map((item) => (
          <OutboxItemRow key={item.key} item={item} />
        ))}
        {unlistedCount > 0 && (
          <ListRow
            icon="ellipsis-horizontal"
            tone="neutral"
            title={t("profile.sync.unlistedCount", { count: unlistedCount })}
          />
        )}
      </Card>
    </View>
  );
}
