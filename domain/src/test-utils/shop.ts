import type { DeliveryDetails, Order } from "../shop/orderSchemas";
import type { OrderStatus } from "../shop/orderStatus";
import type { DeliveryCity, Product } from "../shop/productSchemas";

export const CAIRO_DELIVERY: DeliveryCity = {
  id: "cairo",
  nameAr: "القاهرة",
  nameEn: "Cairo",
  feeMinor: 3000,
  currency: "EGP",
  active: true,
};

export const DELIVERY_DETAILS: DeliveryDetails = {
  name: "Salma Hassan",
  phone: "01012345678",
  cityId: CAIRO_DELIVERY.id,
  address: "12 Road 9, Maadi",
  notes: "",
};

export function buildProduct(overrides: Partial<Product> = {}): Product {
  return {
    id: "tomato-seeds",
    nameAr: "بذور طماطم",
    nameEn: "Tomato seeds",
    descriptionAr: "نحو 40 بذرة.",
    descriptionEn: "About 40 seeds.",
    category: "seeds",
    catalogPlantId: "tomato",
    priceMinor: 5000,
    currency: "EGP",
    photos: [],
    active: true,
    stock: 100,
    createdAt: 0,
    ...overrides,
  };
}

/** An order for two packets of tomato seeds that went through `statuses`. */
export function buildOrder(
  statuses: OrderStatus[] = ["placed"],
  overrides: Partial<Order> = {}
): Order {
  const { id, nameAr, nameEn, category, catalogPlantId, priceMinor } =
    buildProduct();
  const at = Date.parse("2027-05-16T08:00:00+03:00");
  const item = { nameAr, nameEn, category, catalogPlantId, priceMinor };
  return {
    ...DELIVERY_DETAILS,
    id: "0b0e4a52-6f0c-4d55-9a53-0d5f1c2a7e11",
    number: "482913",
    userId: "salma",
    cityAr: CAIRO_DELIVERY.nameAr,
    cityEn: CAIRO_DELIVERY.nameEn,
    items: [{ ...item, productId: id, qty: 2, photoUrl: null }],
    currency: "EGP",
    deliveryFeeMinor: 3000,
    totalMinor: 13_000,
    cashCollectedMinor: statuses.includes("delivered") ? 13_000 : null,
    status: statuses.at(-1) ?? "placed",
    history: statuses.map((status) => ({
      status,
      at,
      operator: status === "placed" ? null : { uid: "karim", name: "Karim" },
    })),
    createdAt: at,
    statusChangedAt: at,
    ...overrides,
  };
}
