import type { CapturedPhoto } from "@/services/types";
import type {
  AssistantMessage,
  AssistantMode,
  Language,
  SymptomSelection,
} from "@gharsa/domain";

/** What the gardener composed. */
export interface MessageContent {
  mode: AssistantMode;
  text: string;
  photo?: CapturedPhoto;
  symptoms?: SymptomSelection;
  catalogPlantId?: string;
}

export interface MessageDraft extends MessageContent {
  messageId: string;
  language: Language;
  previousMessageId?: string;
}

export type OutgoingMessage = { draft: MessageDraft } & (
  | { status: "sending" }
  | { status: "failed"; error: unknown }
  | { status: "answered"; message: AssistantMessage }
);

/** The photo that becomes a new plant's first growth entry. */
export interface NewPlantPhoto {
  uri: string;
  /** Set if `uri` is the stored photo of this chat message, not a local file. */
  messageId?: string;
}
