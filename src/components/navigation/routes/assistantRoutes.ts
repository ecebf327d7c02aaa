import type { AssistantMode } from "@gharsa/domain";

export type AssistantTabRoutes = {
  /** `catalogPlantId` is the plant that the next message is about. */
  Assistant: { mode?: AssistantMode; catalogPlantId?: string } | undefined;
};
