import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";

import { SymptomPicker } from "@/components/assistant/SymptomPicker";
import { ReportSheet } from "@/components/community/ReportSheet";
import type { TabStackScreenProps } from "@/components/navigation/types";
import { PhotoCaptureSheet } from "@/components/photos/PhotoCaptureSheet";
import { IconButton, Screen } from "@/components/ui";
import type { MessageContent } from "@/helpers/assistant/types";
import { useAppSelector } from "@/hooks/useAppStore";
import type { CapturedPhoto } from "@/services/types";
import { selectCatalogPlantsById } from "@/store/catalog/catalogSlice";
import type { AssistantMode, PlantPart } from "@gharsa/domain";

import { ChatHeader } from "./ChatHeader";
import { ChatMenu } from "./ChatMenu";
import { Composer } from "./Composer";
import { EmptyChat } from "./EmptyChat";
import { MessageList } from "./MessageList";
import { useStyles } from "./styles";
import { useChat } from "./useChat";

type OpenSheet =
  | { name: "menu" | "photo" }
  | { name: "symptoms"; part?: PlantPart }
  | { name: "report"; messageId: string };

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
  const [capturedPhoto, setCapturedPhoto] = useState<CapturedPhoto>();
  // Ask sends no photo, but keeps it for a return to the other modes.
  const photo = mode === "ask" ? undefined : capturedPhoto;

  function closeSheet(): void {
    setSheet(null);
  }

  function clearPlant(): void {
    navigation.setParams({ catalogPlantId: undefined });
  }

  function changeMode(nextMode: AssistantMode): void {
    navigation.setParams({ mode: nextMode });
  }

  function openSymptomPicker(part?: PlantPart): void {
    setSheet({ name: "symptoms", part });
  }

  function requestPhoto(): void {
    // Without a model, Identify says so and offers the alternatives.
    if (chat.isModelUnavailable) changeMode("identify");
    else setSheet({ name: "photo" });
  }

  function attachPhoto([newPhoto]: CapturedPhoto[]): void {
    setCapturedPhoto(newPhoto);
    if (mode === "ask") changeMode("identify");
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
            onPickSymptoms={openSymptomPicker}
          />
        ) : (
          <EmptyChat
            chat={chat}
            mode={mode}
            photoUri={photo?.uri}
            onAsk={askQuestion}
            onRequestPhoto={requestPhoto}
            onPickSymptoms={openSymptomPicker}
          />
        )}
        <Composer
          chat={chat}
          mode={mode}
          plant={plant}
          photo={photo}
          onModeChange={changeMode}
          onClearPlant={clearPlant}
          onRequestPhoto={requestPhoto}
          onRemovePhoto={() => setCapturedPhoto(undefined)}
          onPickSymptoms={openSymptomPicker}
          onSend={sendMessage}
        />
      </KeyboardAvoidingView>
      {sheet?.name === "menu" && (
        <ChatMenu chat={chat} onAsk={askQuestion} onClose={closeSheet} />
      )}
      {sheet?.name === "photo" && (
        <PhotoCaptureSheet
          title={t("photos.add")}
          onCapture={attachPhoto}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === "symptoms" && (
        <SymptomPicker
          initialPart={sheet.part}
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
