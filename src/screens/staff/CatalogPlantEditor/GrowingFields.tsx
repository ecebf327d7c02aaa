import type { ReactNode } from "react";
import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { SectionHeading } from "@/components/catalog/SectionHeading";
import { TextField } from "@/components/ui";
import { type CatalogPlantFormInput, catalogPlantSchema } from "@gharsa/domain";

import { SegmentedField } from "./SegmentedField";

/** The number pads of iOS have no minus key. */
const SIGNED_KEYBOARD_TYPE =
  Platform.OS === "ios" ? "numbers-and-punctuation" : "numeric";
const TEMPERATURE_FIELDS = ["minTempC", "maxTempC"] as const;
const TOLERANCE_FIELDS = ["heatTolerance", "saltTolerance"] as const;
const TOXICITY_FIELDS = ["humanToxicity", "petToxicity"] as const;

export function GrowingFields(): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<CatalogPlantFormInput>();
  const { shape } = catalogPlantSchema;

  return (
    <>
      <TextField
        control={control}
        name="baseWaterDays"
        label={t("editor.fields.baseWaterDays")}
        hint={t("editor.growing.waterHint")}
        inputMode="numeric"
      />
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
        <TextField
          key={name}
          control={control}
          name={name}
          label={t(`editor.fields.${name}`)}
          suffix={t("editor.growing.celsius")}
          keyboardType={SIGNED_KEYBOARD_TYPE}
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
      <TextField
        control={control}
        name="minPotLitres"
        label={t("editor.fields.minPotLitres")}
        suffix={t("editor.growing.litres")}
        inputMode="decimal"
      />
      <TextField
        control={control}
        name="spacingCm"
        label={t("editor.fields.spacingCm")}
        suffix={t("editor.growing.centimetres")}
        inputMode="numeric"
      />
      <TextField
        control={control}
        name="daysToHarvest"
        label={t("editor.fields.daysToHarvest")}
        hint={t("editor.growing.harvestHint")}
        inputMode="numeric"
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
