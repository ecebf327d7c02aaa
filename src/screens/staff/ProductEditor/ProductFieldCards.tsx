import type { ReactNode } from "react";
import { useController, useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { AmountFields } from "@/components/staff/AmountFields";
import { BilingualFields } from "@/components/staff/BilingualFields";
import { BilingualNameFields } from "@/components/staff/BilingualNameFields";
import { FieldCard, PictureChoice, TextField } from "@/components/ui";
import {
  MAX_PRODUCT_DESCRIPTION_LENGTH,
  PRODUCT_CATEGORIES,
  type ProductFormInput,
} from "@gharsa/domain";

import { CatalogPlantField } from "./CatalogPlantField";
import { ProductPhotosField } from "./ProductPhotosField";

const CATEGORY_ARTWORKS = {
  seeds: "container-ground",
  plants: "space-pots",
  pots: "container-large",
} as const;

export function ProductFieldCards({ isNew }: { isNew: boolean }): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<ProductFormInput>();
  const { field: category } = useController({ control, name: "category" });
  const { field: plantId } = useController({ control, name: "catalogPlantId" });

  return (
    <>
      <FieldCard
        icon="pricetag-outline"
        title={t("shop.console.product.sections.listing")}
      >
        <ProductPhotosField />
        <BilingualNameFields />
        <PictureChoice
          label={t("shop.console.fields.category")}
          options={PRODUCT_CATEGORIES.map((value) => ({
            value,
            label: t(`shop.categories.${value}`),
            artwork: CATEGORY_ARTWORKS[value],
          }))}
          value={category.value}
          onChange={category.onChange}
        />
      </FieldCard>
      <FieldCard
        icon="cash-outline"
        title={t("shop.console.product.sections.pricing")}
      >
        <AmountFields label={t("shop.console.product.price")} />
        {isNew && (
          <TextField
            control={control}
            name="initialStock"
            label={t("shop.console.fields.initialStock")}
            inputMode="numeric"
            selectTextOnFocus
          />
        )}
      </FieldCard>
      <FieldCard
        icon="document-text-outline"
        title={t("shop.console.product.sections.details")}
      >
        <BilingualFields
          names={{ en: "descriptionEn", ar: "descriptionAr" }}
          labels={{
            en: t("shop.console.fields.descriptionEn"),
            ar: t("shop.console.fields.descriptionAr"),
          }}
          lengthLimit={MAX_PRODUCT_DESCRIPTION_LENGTH}
          isOptional
          isMultiline
        />
        {category.value !== "pots" && (
          <CatalogPlantField
            plantId={plantId.value}
            onChange={plantId.onChange}
          />
        )}
      </FieldCard>
    </>
  );
}
