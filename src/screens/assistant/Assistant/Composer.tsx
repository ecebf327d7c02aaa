import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactNode, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard, ScrollView, View } from "react-native";

import { AttachedPhotoRow } from "@/components/assistant/AttachedPhotoRow";
import { DiscardGuard } from "@/components/navigation/DiscardGuard";
import { PhotoCaptureSheet } from "@/components/photos/PhotoCaptureSheet";
import {
  Chip,
  ChipRow,
  IconButton,
  type IconName,
  MessageInput,
} from "@/components/ui";
import { getInlinePlantName } from "@/helpers/assistant/getInlinePlantName";
import type { MessageContent } from "@/helpers/assistant/types";
import { useAsyncAction } from "@/hooks/ui/useAsyncAction";
import { useLanguage } from "@/hooks/ui/useLanguage";
import type { CapturedPhoto } from "@/services/types";
import {
  ASSISTANT_MODES,
  type AssistantMode,
  type CatalogPlant,
  cleanText,
  MAX_QUESTION_LENGTH,
  questionFormSchema,
} from "@gharsa/domain";

import { ComposerNotice } from "./ComposerNotice";
import { SymptomPickerHint, UnavailableHint } from "./hints";
import { useStyles } from "./styles";
import type { Chat } from "./useChat";

const MODE_ICONS: Record<AssistantMode, IconName> = {
  ask: "chatbubble-outline",
  identify: "scan-outline",
  diagnose: "medkit-outline",
};

interface ComposerProps {
  chat: Chat;
  mode: AssistantMode;
  /** The plant that the next message is about. */
  plant: CatalogPlant | undefined;
  onModeChange: (mode: AssistantMode) => void;
  onClearPlant: () => void;
  onPickSymptoms: () => void;
  onSend: (content: MessageContent) => void;
}

export function Composer({
  chat,
  mode,
  plant,
  onModeChange,
  onClearPlant,
  onPickSymptoms,
  onSend,
}: ComposerProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const form = useForm({
    resolver: zodResolver(questionFormSchema),
    defaultValues: { text: "" },
    mode: "onChange",
  });
  const typedText = useWatch({ control: form.control, name: "text" });
  const [capturedPhoto, setCapturedPhoto] = useState<CapturedPhoto>();
  const [isCaptureOpen, setIsCaptureOpen] = useState(false);

  // Ask sends no photo, but keeps it for a return to the other modes.
  const photo = mode === "ask" ? undefined : capturedPhoto;
  const hasContent = cleanText(typedText) !== "" || photo !== undefined;
  const offersPicker = mode === "diagnose" && chat.canSend && !hasContent;
  // The picker's card would cover the diagnosis that the gardener is reading.
  const isPickerCompact =
    chat.outgoingMessages.at(-1)?.draft.mode === "diagnose";
  const hasNoModel = chat.status?.modelStatus === "unavailable";
  const isModeUnavailable = hasNoModel && mode === "identify";
  const isDisabled = !chat.canCompose || isModeUnavailable;

  const { runAction: submitMessage } = useAsyncAction(
    form.handleSubmit(({ text }) => {
      // Without a photo, a text in Identify is a question about the last match.
      const messageMode = mode === "identify" && !photo ? "ask" : mode;
      onSend({ mode: messageMode, text, photo, catalogPlantId: plant?.id });
      form.reset();
      if (photo) setCapturedPhoto(undefined);
      // An answer can fill the screen.
      Keyboard.dismiss();
    })
  );

  function requestPhoto(): void {
    // Without a model, Identify says so and offers the alternatives.
    if (hasNoModel) onModeChange("identify");
    else setIsCaptureOpen(true);
  }

  function attachPhoto([newPhoto]: CapturedPhoto[]): void {
    setCapturedPhoto(newPhoto);
    if (mode === "ask") onModeChange("identify");
  }

  function renderAccessory(): ReactNode {
    if (!chat.canCompose) return <ComposerNotice chat={chat} />;
    if (isModeUnavailable)
      return <UnavailableHint onPickSymptoms={onPickSymptoms} />;
    if (photo && mode !== "ask") {
      return (
        <AttachedPhotoRow
          uri={photo.uri}
          subtitle={t(`assistant.photoPurposes.${mode}`)}
          onRemove={() => setCapturedPhoto(undefined)}
        />
      );
    }
    return (
      offersPicker &&
      !isPickerCompact && <SymptomPickerHint onPickSymptoms={onPickSymptoms} />
    );
  }

  const accessory = renderAccessory();

  return (
    <View style={styles.composer}>
      {accessory && (
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          style={styles.accessory}
          contentContainerStyle={styles.accessoryContent}
        >
          {accessory}
        </ScrollView>
      )}
      <ChipRow>
        {plant && (
          <Chip
            isSelected
            icon="close"
            label={t("assistant.aboutPlant", {
              name: getInlinePlantName(plant, language),
            })}
            onPress={onClearPlant}
          />
        )}
        {ASSISTANT_MODES.map((option) => (
          <Chip
            key={option}
            role="radio"
            icon={MODE_ICONS[option]}
            label={t(`assistant.modes.${option}`)}
            isSelected={option === mode}
            onPress={() => onModeChange(option)}
          />
        ))}
      </ChipRow>
      <MessageInput
        control={form.control}
        label={t("assistant.inputLabel")}
        placeholder={t(`assistant.placeholders.${photo ? "photoNote" : mode}`)}
        lengthLimit={MAX_QUESTION_LENGTH}
        isDisabled={isDisabled}
        sendLabel={t("assistant.send")}
        canSend={chat.canSend && hasContent}
        onSend={submitMessage}
      >
        <IconButton
          icon="camera-outline"
          iconSize={24}
          variant="accent"
          label={t("photos.add")}
          isDisabled={isDisabled}
          onPress={requestPhoto}
        />
        {offersPicker && isPickerCompact && (
          <IconButton
            icon="grid-outline"
            variant="accent"
            label={t("assistant.picker.open")}
            onPress={onPickSymptoms}
          />
        )}
      </MessageInput>
      <DiscardGuard hasUnsavedEdits={hasContent} />
      {isCaptureOpen && (
        <PhotoCaptureSheet
          title={t("photos.add")}
          onCapture={attachPhoto}
          onClose={() => setIsCaptureOpen(false)}
        />
      )}
    </View>
  );
}
