import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { SectionHeading } from "@/components/catalog/SectionHeading";
import { NumberField } from "@/components/editor/NumberField";
import { catalogPlantSchema } from "@gharsa/domain";

import { SegmentedField } from "./SegmentedField";

const TEMPERATURE_FIELDS = ["minTempC", "maxTempC"] as const;
const TOLERANCE_FIELDS = ["heatTolerance", "saltTolerance"] as const;
const TOXICITY_FIELDS = ["humanToxicity", "petToxicity"] as const;

export function GrowingFields(): ReactNode {
  const { t } = useTranslation();
  const { shape } = catalogPlantSchema;

  return (
    <>
      <NumberField name="baseWaterDays" hint={t("editor.growing.waterHint")} />
      <SegmentedField
        name="sun"
        options={shape.sun.options}
        formatOption={(sun) => t(`catalog.shortSun.${sun}`)}
      />
      <SegmentedField
        name="difficulty"
        options={shape.difficulty.options}
        formatOption={(difficulty) =>
          t(`catalog.facts.difficulties.${difficulty}`)
        }
      />

      <SectionHeading
        icon="thermometer-outline"
        title={t("editor.growing.climate")}
      />
      {TEMPERATURE_FIELDS.map((name) => (
        <NumberField
          key={name}
          name={name}
          suffix={t("editor.growing.celsius")}
          format="signed"
        />
      ))}
      {TOLERANCE_FIELDS.map((name) => (
        <SegmentedField
          key={name}
          name={name}
          options={shape[name].options}
          formatOption={(tolerance) =>
            t(`catalog.facts.tolerances.${tolerance}`)
          }
        />
      ))}

      <SectionHeading icon="resize-outline" title={t("editor.growing.size")} />
      <NumberField
        name="minPotLitres"
        suffix={t("editor.growing.litres")}
        format="decimal"
      />
      <NumberField name="spacingCm" suffix={t("editor.growing.centimetres")} />
      <NumberField
        name="daysToHarvest"
        hint={t("editor.growing.harvestHint")}
        isOptional
      />

      <SectionHeading
        icon="shield-checkmark-outline"
        title={t("editor.growing.safety")}
      />
      {TOXICITY_FIELDS.map((name) => (
        <SegmentedField
          key={name}
          name={name}
          options={shape[name].options}
          formatOption={(toxicity) =>
            t(`editor.growing.toxicities.${toxicity}`)
          }
        />
      ))}
    </>
  );
}
