import { type ReactNode, useState } from "react";
import { useFormContext, useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { BilingualFields } from "@/components/staff/BilingualFields";
import { Chip, ChipGroup, type IconName } from "@/components/ui";
import { getBilingualLabels } from "@/helpers/editor/getBilingualLabels";
import {
  type CatalogPlantFormInput,
  GUIDE_SECTIONS,
  MAX_PARAGRAPH_LENGTH,
  type PlantGuide,
} from "@gharsa/domain";

type Topic = keyof PlantGuide;

const TOPICS: Topic[] = ["summary", ...GUIDE_SECTIONS];

/** One topic at a time, with its two languages together. */
export function GuideFields(): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<CatalogPlantFormInput>();
  const { errors } = useFormState({ control });
  const [guideAr, guideEn] = useWatch({
    control,
    name: ["guideAr", "guideEn"],
  });
  const [selectedTopic, setSelectedTopic] = useState<Topic>("summary");

  function getStatusIcon(topic: Topic): IconName {
    if (errors.guideAr?.[topic] || errors.guideEn?.[topic])
      return "alert-circle-outline";
    return guideAr[topic] && guideEn[topic]
      ? "checkmark-circle"
      : "ellipse-outline";
  }

  return (
    <>
      <ChipGroup>
        {TOPICS.map((topic) => (
          <Chip
            key={topic}
            role="radio"
            icon={getStatusIcon(topic)}
            label={t(`editor.topics.${topic}`)}
            isSelected={topic === selectedTopic}
            onPress={() => setSelectedTopic(topic)}
          />
        ))}
      </ChipGroup>
      <BilingualFields
        key={selectedTopic}
        names={{
          en: `guideEn.${selectedTopic}`,
          ar: `guideAr.${selectedTopic}`,
        }}
        labels={getBilingualLabels(t, t(`editor.topics.${selectedTopic}`))}
        lengthLimit={MAX_PARAGRAPH_LENGTH}
        isMultiline
      />
    </>
  );
}
