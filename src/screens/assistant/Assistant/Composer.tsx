import type { ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard, ScrollView, View } from "react-native";

import { AttachedPhotoRow } from "@/components/assistant/AttachedPhotoRow";
import { DiscardGuard } from "@/components/navigation/DiscardGuard";
import { IconButton, MessageInput } from "@/components/ui";
import type { MessageContent } from "@/helpers/assistant/types";
import { useAsyncAction } from "@/hooks/ui/useAsyncAction";
import type { CapturedPhoto } from "@/services/types";
import {
  type AssistantMode,
  type CatalogPlant,
  cleanText,
  MAX_QUESTION_LENGTH,
  questionFormSchema,
} from "@gharsa/domain";
import { zodResolver } from "@gharsa/libraries/zodResolver";

import { ComposerNotice } from "./ComposerNotice";
import { SymptomPickerHint, UnavailableHint } from "./hints";
import { ModeSelector } from "./ModeSelector";
import { SelectedPlantRow } from "./SelectedPlantRow";
import { useStyles } from "./styles";
import type { Chat } from "./useChat";

interface ComposerProps {
  chat: Chat;
  mode: AssistantMode;
  /** The plant that the next message is about. */
  plant: CatalogPlant | undefined;
  photo: CapturedPhoto | undefined;
  onModeChange: (mode: AssistantMode) => void;
  onClearPlant: () => void;
  onRequestPhoto: () => void;
  onRemovePhoto: () => void;
  onPickSymptoms: () => void;
  onSend: (content: MessageContent) => void;
}

export function Composer({
  chat,
  mode,
  plant,
  photo,
  onModeChange,
  onClearPlant,
  onRequestPhoto,
  onRemovePhoto,
  onPickSymptoms,
  onSend,
}: ComposerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const form = useForm({
    resolver: zodResolver(questionFormSchema),
    defaultValues: { text: "" },
    mode: "onChange",
  });
  const typedText = useWatch({ control: form.control, name: "text" });

  const hasContent = cleanText(typedText) !== "" || photo !== undefined;
  const isModeUnavailable = chat.isModelUnavailable && mode === "identify";
  const isDisabled = !chat.canCompose || isModeUnavailable;
  // `ChatStart` has its own symptom picker and photo alternatives.
  const offersPicker =
    mode === "diagnose" && !chat.isNew && chat.canSend && !hasContent;
  // The picker's card would cover the diagnosis that the gardener is reading.
  const isPickerCompact =
    !plant && chat.outgoingMessages.at(-1)?.draft.mode === "diagnose";

  const { runAction: submitMessage } = useAsyncAction(
    form.handleSubmit(({ text }) => {
      // Without a photo, a text in Identify is a question about the last match.
      const messageMode = mode === "identify" && !photo ? "ask" : mode;
      onSend({ mode: messageMode, text, photo, catalogPlantId: plant?.id });
      form.reset();
      if (photo) onRemovePhoto();
      // An answer can fill the screen.
      Keyboard.dismiss();
    })
  );

  function renderAccessory(): ReactNode {
    if (!chat.canCompose) return <ComposerNotice chat={chat} />;
    if (isModeUnavailable && !chat.isNew)
      return <UnavailableHint onPickSymptoms={onPickSymptoms} />;
    if (photo && mode !== "ask") {
      return (
        <AttachedPhotoRow
          uri={photo.uri}
          subtitle={t(`assistant.photoPurposes.${mode}`)}
          onRemove={onRemovePhoto}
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
      {plant && <SelectedPlantRow plant={plant} onClear={onClearPlant} />}
      <ModeSelector value={mode} onChange={onModeChange} />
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
          onPress={onRequestPhoto}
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
    </View>
  );
}
