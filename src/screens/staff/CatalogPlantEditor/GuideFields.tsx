import { type ReactElement, type ReactNode, useState } from "react";
import { useFormContext, useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { BilingualFields } from "@/components/staff/BilingualFields";
import { Icon, PictureChoice } from "@/components/ui";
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

  function renderStatusIcon(topic: Topic): ReactElement {
    if (errors.guideAr?.[topic] || errors.guideEn?.[topic])
      return <Icon name="alert-circle" color="error" />;
    return guideAr[topic] && guideEn[topic] ? (
      <Icon name="checkmark-circle" color="primary" />
    ) : (
      <Icon name="ellipse-outline" color="outline" />
    );
  }

  return (
    <>
      <PictureChoice
        label={t("editor.plants.topic")}
        options={TOPICS.map((topic) => ({
          value: topic,
          label: t(`editor.topics.${topic}`),
          artwork: renderStatusIcon(topic),
        }))}
        value={selectedTopic}
        onChange={setSelectedTopic}
      />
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
