import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";

import { SymptomPicker } from "@/components/assistant/SymptomPicker";
import { ReportSheet } from "@/components/community/ReportSheet";
import type { TabStackScreenProps } from "@/components/navigation/types";
import { IconButton, Screen } from "@/components/ui";
import type { MessageContent } from "@/helpers/assistant/types";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectCatalogPlantsById } from "@/store/catalog/catalogSlice";

import { ChatHeader } from "./ChatHeader";
import { ChatMenu } from "./ChatMenu";
import { Composer } from "./Composer";
import { EmptyChat } from "./EmptyChat";
import { MessageList } from "./MessageList";
import { useStyles } from "./styles";
import { useChat } from "./useChat";

type OpenSheet =
  { name: "menu" | "symptoms" } | { name: "report"; messageId: string };

export function AssistantScreen({
  navigation,
  route,
}: TabStackScreenProps<"Assistant">): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const chat = useChat();
  const { mode = "ask", catalogPlantId = "" } = route.params ?? {};
  const plant = useAppSelector(selectCatalogPlantsById).get(catalogPlantId);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);

  function closeSheet(): void {
    setSheet(null);
  }

  function clearPlant(): void {
    navigation.setParams({ catalogPlantId: undefined });
  }

  function sendMessage(content: MessageContent): void {
    chat.sendMessage(content);
    closeSheet();
    navigation.setParams({ mode: content.mode, catalogPlantId: undefined });
  }

  function askQuestion(text: string): void {
    sendMessage({ mode: "ask", text });
  }

  return (
    <Screen>
      <ChatHeader remainingCount={chat.remainingCount}>
        <IconButton
          icon="ellipsis-horizontal"
          label={t("assistant.menu")}
          onPress={() => setSheet({ name: "menu" })}
        />
      </ChatHeader>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {chat.items.length > 0 ? (
          <MessageList
            chat={chat}
            onAsk={askQuestion}
            onReport={(messageId) => setSheet({ name: "report", messageId })}
            onPickSymptoms={() => setSheet({ name: "symptoms" })}
          />
        ) : (
          <EmptyChat chat={chat} mode={mode} onAsk={askQuestion} />
        )}
        <Composer
          chat={chat}
          mode={mode}
          plant={plant}
          onModeChange={(nextMode) => navigation.setParams({ mode: nextMode })}
          onClearPlant={clearPlant}
          onPickSymptoms={() => setSheet({ name: "symptoms" })}
          onSend={sendMessage}
        />
      </KeyboardAvoidingView>
      {sheet?.name === "menu" && (
        <ChatMenu chat={chat} onAsk={askQuestion} onClose={closeSheet} />
      )}
      {sheet?.name === "symptoms" && (
        <SymptomPicker
          initialPlant={plant}
          onSubmit={sendMessage}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === "report" && (
        <ReportSheet
          target={{ type: "assistantAnswer", messageId: sheet.messageId }}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
