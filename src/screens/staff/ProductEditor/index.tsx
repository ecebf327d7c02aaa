import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactNode, useState } from "react";
import { FormProvider, useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormScreen } from "@/components/navigation/FormScreen";
import type { MainScreenProps } from "@/components/navigation/types";
import { AmountFields } from "@/components/shop/AmountFields";
import { BilingualNameFields } from "@/components/shop/BilingualNameFields";
import {
  Card,
  Field,
  SegmentedControl,
  SwitchRow,
  TextField,
} from "@/components/ui";
import { useServices } from "@/context/ServicesContext";
import { useAppDispatch } from "@/hooks/useAppStore";
import { callOperatorFunction } from "@/store/shop/operatorThunks";
import {
  formatAmount,
  MAX_PRODUCT_DESCRIPTION_LENGTH,
  PRODUCT_CATEGORIES,
  type ProductFormInput,
  productFormSchema,
} from "@gharsa/domain";

import { CatalogPlantField } from "./CatalogPlantField";
import { ProductPhotosField } from "./ProductPhotosField";

const DESCRIPTION_FIELDS = ["descriptionEn", "descriptionAr"] as const;

const NEW_PRODUCT_VALUES: Omit<ProductFormInput, "id" | "currency"> = {
  nameAr: "",
  nameEn: "",
  descriptionAr: "",
  descriptionEn: "",
  category: "seeds",
  catalogPlantId: null,
  amount: "",
  initialStock: "",
  photos: [],
  active: true,
};

export function ProductEditorScreen({
  route: {
    params: { product, currency },
  },
}: MainScreenProps<"ProductEditor">): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [newId] = useState(useServices().createUuid);
  const form = useForm({
    resolver: zodResolver(productFormSchema),
    defaultValues: product
      ? {
          ...product,
          amount: formatAmount(product.priceMinor, product.currency),
          initialStock: "0",
        }
      : { ...NEW_PRODUCT_VALUES, id: newId, currency },
  });
  const { control } = form;
  const { field: photos } = useController({ control, name: "photos" });
  const { field: category } = useController({ control, name: "category" });
  const { field: plantId } = useController({ control, name: "catalogPlantId" });
  const { field: active } = useController({ control, name: "active" });

  return (
    <FormScreen
      title={t(`shop.console.product.${product ? "editTitle" : "newTitle"}`)}
      form={form}
      onSave={(values) => dispatch(callOperatorFunction("saveProduct", values))}
    >
      <ProductPhotosField urls={photos.value} onChange={photos.onChange} />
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
      <FormProvider {...form}>
        <BilingualNameFields />
        <AmountFields label={t("shop.console.product.price")} />
      </FormProvider>
      {!product && (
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
      {DESCRIPTION_FIELDS.map((name) => (
        <TextField
          key={name}
          control={control}
          name={name}
          label={t(`shop.console.product.${name}`)}
          lengthLimit={MAX_PRODUCT_DESCRIPTION_LENGTH}
          isLeftToRight={name === "descriptionEn"}
          isRightToLeft={name === "descriptionAr"}
          isOptional
          multiline
        />
      ))}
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
