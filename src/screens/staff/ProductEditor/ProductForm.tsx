import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { FormProvider, useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormScreen } from "@/components/navigation/FormScreen";
import { AmountFields } from "@/components/staff/AmountFields";
import { BilingualFields } from "@/components/staff/BilingualFields";
import { BilingualNameFields } from "@/components/staff/BilingualNameFields";
import { OfflineSaveNotice } from "@/components/staff/OfflineSaveNotice";
import {
  Card,
  Field,
  SegmentedControl,
  SwitchRow,
  TextField,
} from "@/components/ui";
import { useAppDispatch } from "@/hooks/useAppStore";
import { callOperatorFunction } from "@/store/shop/operatorThunks";
import {
  MAX_PRODUCT_DESCRIPTION_LENGTH,
  PRODUCT_CATEGORIES,
  type ProductFormInput,
  productFormSchema,
} from "@gharsa/domain";

import { CatalogPlantField } from "./CatalogPlantField";
import { ProductPhotosField } from "./ProductPhotosField";

interface ProductFormProps {
  /** A later value replaces only the fields that have not been edited. */
  values: ProductFormInput;
  isNew?: boolean;
}

export function ProductForm({
  values,
  isNew = false,
}: ProductFormProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const form = useForm({
    resolver: zodResolver(productFormSchema),
    values,
    resetOptions: { keepDirtyValues: true, keepDirty: true },
  });
  const { control } = form;
  const { field: category } = useController({ control, name: "category" });
  const { field: plantId } = useController({ control, name: "catalogPlantId" });
  const { field: active } = useController({ control, name: "active" });

  return (
    <FormScreen
      title={t(`shop.console.product.${isNew ? "newTitle" : "editTitle"}`)}
      form={form}
      onSave={(fields) => dispatch(callOperatorFunction("saveProduct", fields))}
      summary={<OfflineSaveNotice />}
    >
      <FormProvider {...form}>
        <ProductPhotosField />
        <Field label={t("shop.console.product.category")}>
          <SegmentedControl
            options={PRODUCT_CATEGORIES.map((value) => ({
              value,
              label: t(`shop.categories.${value}`),
            }))}
            value={category.value}
            onChange={category.onChange}
          />
        </Field>
        <BilingualNameFields />
        <AmountFields label={t("shop.console.product.price")} />
        {isNew && (
          <TextField
            control={control}
            name="initialStock"
            label={t("shop.console.product.initialStock")}
            inputMode="numeric"
          />
        )}
        {category.value !== "pots" && (
          <CatalogPlantField
            plantId={plantId.value}
            onChange={plantId.onChange}
          />
        )}
        <BilingualFields
          names={{ en: "descriptionEn", ar: "descriptionAr" }}
          labels={{
            en: t("shop.console.product.descriptionEn"),
            ar: t("shop.console.product.descriptionAr"),
          }}
          lengthLimit={MAX_PRODUCT_DESCRIPTION_LENGTH}
          isOptional
          isMultiline
        />
      </FormProvider>
      <Card isList>
        <SwitchRow
          icon="storefront-outline"
          title={t("shop.console.product.active")}
          subtitle={t("shop.console.product.activeHint")}
          value={active.value}
          onChange={active.onChange}
        />
      </Card>
    </FormScreen>
  );
}
