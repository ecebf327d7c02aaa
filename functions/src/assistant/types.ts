import type {
  AssistantReply,
  AssistantRequest,
  CatalogPlant,
  PlantProblem,
} from "@gharsa/domain";

import type { FunctionDependencies } from "../dependencies";
import type { EncodedPhoto } from "../media/mediaStorage";

import type { BuiltInAssistant } from "./builtIn";

/** The fields that the request of any mode can have. */
export type MessageRequest = Omit<
  AssistantRequest<"diagnosePlant">,
  "photoBase64"
>;

/** A reply, and the photo that it was made from. */
export type ReplyWithPhoto = AssistantReply & { photo?: EncodedPhoto };

export interface IndexedContent {
  /** The published plants of the current catalogue. */
  plants: CatalogPlant[];
  problems: PlantProblem[];
  builtInAssistant: BuiltInAssistant;
}

/** What the handling of one user's request works with. */
export interface AssistantContext extends Pick<
  FunctionDependencies,
  "firestore" | "getAssistantModel"
> {
  uid: string;
  /** When the request arrived. */
  now: number;
  loadContent(): Promise<IndexedContent>;
}
