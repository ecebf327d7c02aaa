import { type ReactNode, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ContentFormScreen } from "@/components/staff/ContentFormScreen";
import { useServices } from "@/context/ServicesContext";
import { useAppDispatch } from "@/hooks/useAppStore";
import { callOperatorFunction } from "@/store/shop/operatorThunks";
import {
  type Currency,
  getProductFormInput,
  type ProductFields,
  productFieldsSchema,
  productFormSchema,
} from "@gharsa/domain";
import { zodResolver } from "@gharsa/libraries/zodResolver";

import { ProductFieldCards } from "./ProductFieldCards";
import { SaleCard } from "./SaleCard";

interface ProductFormProps {
  /** Null for a new product. */
  product: ProductFields | null;
  defaultCurrency: Currency;
}

export function ProductForm({
  product,
  defaultCurrency,
}: ProductFormProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [newId] = useState(useServices().createUuid);
  const id = product?.id ?? newId;
  const form = useForm({
    resolver: zodResolver(productFormSchema),
    defaultValues: getProductFormInput(product, defaultCurrency),
  });

  return (
    <ContentFormScreen
      title={t(`shop.console.product.${product ? "editTitle" : "newTitle"}`)}
      form={form}
      content={product}
      contentSchema={productFieldsSchema}
      getFormInput={(content) => getProductFormInput(content, defaultCurrency)}
      fieldLabels={{
        ...t("shop.console.fields", { returnObjects: true }),
        amount: t("shop.console.product.price"),
        active: t("shop.console.product.active"),
      }}
      onSave={(fields, expected) =>
        dispatch(
          callOperatorFunction("saveProduct", { ...fields, id, expected })
        )
      }
    >
      <SaleCard />
      <ProductFieldCards isNew={!product} />
    </ContentFormScreen>
  );
}
