import type { ReactNode } from "react";

import { Button, ChipGroup, Field } from "@/components/ui";
import { assistantApi } from "@/store/assistant/assistantApi";
import type { AppThunk } from "@/store/types";

import { MODEL_PRESETS, type ModelPreset } from "../functions/contracts";

import type { DevSectionProps } from "./types";

const PRESET_LABELS: Record<ModelPreset, string> = {
  none: "No model",
  confidentMatches: "Confident matches",
  lowConfidence: "Confidence 0.3",
  diagnosis: "A diagnosis",
  failure: "Model failure",
};

export function AssistantSection({
  store,
  callDevFunction,
  runCommand,
}: DevSectionProps): ReactNode {
  if (!store) return <Field label="Assistant model" hint="Sign in first" />;

  function applyPreset(preset: ModelPreset): AppThunk {
    return async (dispatch, _getState, { account: { uid } }) => {
      await callDevFunction("devSetAssistantModel", { uid, preset });
      dispatch(assistantApi.util.invalidateTags(["AssistantStatus"]));
    };
  }

  return (
    <Field label="Assistant model">
      <ChipGroup>
        {MODEL_PRESETS.map((preset) => (
          <Button
            key={preset}
            variant="secondary"
            size="compact"
            label={PRESET_LABELS[preset]}
            onPress={() =>
              runCommand(() => store.dispatch(applyPreset(preset)))
            }
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
