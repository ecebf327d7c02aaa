import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { BottomSheet, Button } from "@/components/ui";
import type { MessageContent } from "@/helpers/assistant/types";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectGrownCatalogPlants } from "@/store/assistant/assistantSelectors";
import {
  type CatalogPlant,
  type PlantPart,
  type SymptomSelection,
} from "@gharsa/domain";

import { PlantPartGrid } from "../PlantPartGrid";

import { DetailsStep, type SymptomDetails } from "./DetailsStep";
import { styles } from "./styles";
import { SymptomStep } from "./SymptomStep";

type Step = "part" | "symptom" | "details";

interface SymptomPickerProps {
  /** Skips the first step. */
  initialPart: PlantPart | undefined;
  initialPlant: CatalogPlant | undefined;
  onSubmit: (content: MessageContent) => void;
  onClose: () => void;
}

/** A sheet of three steps: the plant part, its symptoms, and soil and plant. */
export function SymptomPicker({
  initialPart,
  initialPlant,
  onSubmit,
  onClose,
}: SymptomPickerProps): ReactNode {
  const { t } = useTranslation();
  const grownPlants = useAppSelector(selectGrownCatalogPlants);
  const [step, setStep] = useState<Step>(initialPart ? "symptom" : "part");
  const [currentPart, setCurrentPart] = useState(initialPart ?? "leaves");
  const [signs, setSigns] = useState<SymptomSelection["signs"]>([]);
  const [details, setDetails] = useState<SymptomDetails>({
    soil: null,
    catalogPlantId: initialPlant?.id,
  });

  function openPart(part: PlantPart): void {
    setCurrentPart(part);
    setStep("symptom");
  }

  function goBack(): void {
    if (step === "details") setStep("symptom");
    else if (step === "symptom") setStep("part");
    else onClose();
  }

  function submitSymptoms(): void {
    const { soil, catalogPlantId } = details;
    onSubmit({
      mode: "diagnose",
      text: "",
      symptoms: { signs, soil },
      catalogPlantId,
    });
  }

  const footer = (
    <View style={styles.footer}>
      {step === "symptom" && (
        <Button
          variant="neutral"
          label={t("assistant.picker.otherPart")}
          onPress={goBack}
          style={styles.button}
        />
      )}
      {step === "details" ? (
        <>
          <Button
            variant="neutral"
            label={t("common.back")}
            onPress={goBack}
            style={styles.button}
          />
          <Button
            label={t("assistant.picker.submit")}
            onPress={submitSymptoms}
            style={styles.button}
          />
        </>
      ) : (
        <Button
          label={t("assistant.picker.next")}
          isDisabled={signs.length === 0}
          onPress={() => setStep("details")}
          style={styles.button}
        />
      )}
    </View>
  );

  return (
    <BottomSheet
      title={t(`assistant.picker.${step}Title`)}
      onClose={onClose}
      onBack={goBack}
      footer={(step !== "part" || signs.length > 0) && footer}
    >
      {step === "part" && (
        <PlantPartGrid
          markedParts={signs.map(({ part }) => part)}
          onSelect={openPart}
        />
      )}
      {step === "symptom" && (
        <SymptomStep part={currentPart} signs={signs} onChange={setSigns} />
      )}
      {step === "details" && (
        <DetailsStep
          plants={initialPlant ? [initialPlant] : grownPlants}
          value={details}
          onChange={setDetails}
        />
      )}
    </BottomSheet>
  );
}
