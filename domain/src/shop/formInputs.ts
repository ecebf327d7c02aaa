import type { DeliveryCityFormInput, ProductFormInput } from "./formSchemas";
import { type Currency, formatAmount } from "./money";
import type { DeliveryCity, ProductFields } from "./productSchemas";

const NEW_PRODUCT_INPUT: Omit<ProductFormInput, "currency"> = {
  nameAr: "",
  nameEn: "",
  descriptionAr: "",
  descriptionEn: "",
  category: "seeds",
  catalogPlantId: null,
  amount: "",
  initialStock: "0",
  photos: [],
  active: true,
};

const NEW_CITY_INPUT = { nameAr: "", nameEn: "", amount: "", active: true };

export function getProductFormInput(
  product: ProductFields | null,
  defaultCurrency: Currency
): ProductFormInput {
  if (!product) return { ...NEW_PRODUCT_INPUT, currency: defaultCurrency };

  const { id, priceMinor, ...fields } = product;
  return {
    ...NEW_PRODUCT_INPUT,
    ...fields,
    amount: formatAmount(priceMinor, product.currency),
  };
}

export function getDeliveryCityFormInput(
  city: DeliveryCity | null,
  defaultCurrency: Currency
): DeliveryCityFormInput {
  if (!city) return { ...NEW_CITY_INPUT, currency: defaultCurrency };

  const { id, feeMinor, ...fields } = city;
  return { ...fields, amount: formatAmount(feeMinor, city.currency) };
}
