import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { QueryFallback, Skeleton } from "@/components/ui";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectIsOnline } from "@/store/device/deviceSlice";

import { ChatStart, type ChatStartProps } from "./ChatStart";
import { useStyles } from "./styles";

const SKELETON_ANSWER_HEIGHTS = [120, 84];

function ChatSkeleton(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("common.loading")}
      style={styles.skeleton}
    >
      {SKELETON_ANSWER_HEIGHTS.map((height) => (
        <View key={height} style={styles.row}>
          <View style={styles.skeletonQuestion}>
            <Skeleton height={42} width="60%" />
          </View>
          <Skeleton height={height} width="90%" />
        </View>
      ))}
    </View>
  );
}

/** The chat without messages: loading, failed to load, or new. */
export function EmptyChat(startProps: ChatStartProps): ReactNode {
  const styles = useStyles();
  const isOnline = useAppSelector(selectIsOnline);
  const { historyQuery } = startProps.chat;

  return (
    <ScrollView
      key={startProps.mode}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      style={styles.fill}
      contentContainerStyle={styles.emptyChat}
    >
      {isOnline && !historyQuery.data ? (
        <QueryFallback
          size="compact"
          query={historyQuery}
          skeleton={<ChatSkeleton />}
        />
      ) : (
        <ChatStart {...startProps} />
      )}
    </ScrollView>
  );
}
