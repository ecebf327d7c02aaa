import type { ReactNode } from "react";
import { useController, useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { PlantPicture } from "@/components/catalog/PlantPicture";
import { BilingualFields } from "@/components/staff/BilingualFields";
import { PictureChoice, TextField } from "@/components/ui";
import {
  type CatalogPlantFormInput,
  MAX_PLANT_NAME_LENGTH,
  PLANT_CATEGORIES,
} from "@gharsa/domain";

export function NameFields(): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<CatalogPlantFormInput>();
  const { field: categoryField } = useController({ control, name: "category" });

  return (
    <>
      <BilingualFields
        names={{ en: "nameEn", ar: "nameAr" }}
        labels={{
          en: t("editor.fields.nameEn"),
          ar: t("editor.fields.nameAr"),
        }}
        lengthLimit={MAX_PLANT_NAME_LENGTH}
      />
      <TextField
        control={control}
        name="scientificName"
        label={t("editor.fields.scientificName")}
        lengthLimit={MAX_PLANT_NAME_LENGTH}
        autoCorrect={false}
        isLeftToRight
      />
      <BilingualFields
        names={{ en: "synonymsEn", ar: "synonymsAr" }}
        labels={{
          en: t("editor.fields.synonymsEn"),
          ar: t("editor.fields.synonymsAr"),
        }}
        hint={t("editor.plants.synonymsHint")}
        autoCorrect={false}
        isOptional
        isMultiline
      />
      <PictureChoice
        label={t("editor.fields.category")}
        hint={t("editor.plants.categoryHint")}
        options={PLANT_CATEGORIES.map((category) => ({
          value: category,
          label: t(`catalog.categories.${category}`),
          artwork: (
            <PlantPicture catalogPlant={{ id: category, category }} size={64} />
          ),
        }))}
        value={categoryField.value}
        onChange={categoryField.onChange}
      />
    </>
  );
}
