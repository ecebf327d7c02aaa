import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { BottomSheet, Button } from "@/components/ui";
import type { MessageContent } from "@/helpers/assistant/types";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectGrownCatalogPlants } from "@/store/assistant/assistantSelectors";
import {
  type CatalogPlant,
  PLANT_PARTS,
  type PlantPart,
  type SymptomSelection,
} from "@gharsa/domain";

import { PictureGrid } from "../PictureGrid";

import { DetailsStep, type SymptomDetails } from "./DetailsStep";
import { styles } from "./styles";
import { SymptomStep } from "./SymptomStep";

interface SymptomPickerProps {
  initialPlant: CatalogPlant | undefined;
  onSubmit: (content: MessageContent) => void;
  onClose: () => void;
}

/** A sheet of three steps: the plant part, its symptoms, and soil and plant. */
export function SymptomPicker({
  initialPlant,
  onSubmit,
  onClose,
}: SymptomPickerProps): ReactNode {
  const { t } = useTranslation();
  const grownPlants = useAppSelector(selectGrownCatalogPlants);
  const [step, setStep] = useState<"part" | "symptom" | "details">("part");
  const [currentPart, setCurrentPart] = useState<PlantPart>("leaves");
  const [signs, setSigns] = useState<SymptomSelection["signs"]>([]);
  const [details, setDetails] = useState<SymptomDetails>({
    soil: null,
    catalogPlantId: initialPlant?.id,
  });

  function openPart(part: PlantPart): void {
    setCurrentPart(part);
    setStep("symptom");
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
          onPress={() => setStep("part")}
          style={styles.button}
        />
      )}
      {step === "details" ? (
        <>
          <Button
            variant="neutral"
            label={t("common.back")}
            onPress={() => setStep("symptom")}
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
      footer={(step !== "part" || signs.length > 0) && footer}
    >
      {step === "part" && (
        <PictureGrid
          role="button"
          options={PLANT_PARTS.map((part) => ({
            pictureName: `part-${part}`,
            label: t(`assistant.parts.${part}`),
            isSelected: signs.some((sign) => sign.part === part),
            onPress: () => openPart(part),
          }))}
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
