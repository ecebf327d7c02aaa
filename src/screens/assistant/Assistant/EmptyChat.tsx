import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { SuggestedQuestions } from "@/components/assistant/SuggestedQuestions";
import {
  AppText,
  QueryFallback,
  type RayhanPose,
  Skeleton,
  StatusView,
} from "@/components/ui";
import { useIsShortWindow } from "@/hooks/ui/useIsShortWindow";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectIsOnline } from "@/store/device/deviceSlice";
import type { AssistantMode } from "@gharsa/domain";

import { useStyles } from "./styles";
import type { Chat } from "./useChat";

const POSES: Record<AssistantMode, RayhanPose> = {
  ask: "happy",
  identify: "thinking",
  diagnose: "concerned",
};
const SKELETON_ANSWER_HEIGHTS = [120, 84];

interface EmptyChatProps {
  chat: Chat;
  mode: AssistantMode;
  onAsk: (question: string) => void;
}

/** The chat without messages: loading, failed to load, or new. */
export function EmptyChat({ chat, mode, onAsk }: EmptyChatProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useAppSelector(selectIsOnline);
  // In a short window, the mascot would push the suggestions out of view.
  const isShortWindow = useIsShortWindow();
  const message = t(`assistant.intro.${mode}.message`);

  const skeleton = (
    <View accessible role="progressbar" aria-label={t("common.loading")}>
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

  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      style={styles.fill}
      contentContainerStyle={styles.emptyChat}
    >
      {isOnline && !chat.historyQuery.data ? (
        <QueryFallback
          size="compact"
          query={chat.historyQuery}
          skeleton={skeleton}
        />
      ) : (
        <>
          {isShortWindow ? (
            <AppText
              variant="bodySmall"
              color="textSecondary"
              isCentered
              style={styles.row}
            >
              {message}
            </AppText>
          ) : (
            <StatusView
              size="compact"
              pose={POSES[mode]}
              title={t(`assistant.intro.${mode}.title`)}
              message={message}
            />
          )}
          {mode === "ask" && chat.canSend && (
            <SuggestedQuestions onAsk={onAsk} />
          )}
        </>
      )}
    </ScrollView>
  );
}
