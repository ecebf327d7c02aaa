import { screen } from "@testing-library/react-native";

import { BackendError } from "@/helpers/errors/BackendError";
import type { StaffRole } from "@gharsa/domain";

import { buildProduct, CAIRO_DELIVERY } from "../../domain/src/test-utils/shop";

import { createTestServices, type TestServices } from "./createTestServices";
import { openTab, pressControl } from "./interactions";
import { renderApp } from "./renderApp";

export * from "../../domain/src/test-utils/shop";

export const TOMATO_SEEDS = buildProduct();

export const CLAY_POT = buildProduct({
  id: "clay-pot",
  nameAr: "أصيص فخار",
  nameEn: "Clay pot",
  category: "pots",
  catalogPlantId: null,
  priceMinor: 9500,
  stock: 2,
});

export const GIZA_DELIVERY = {
  ...CAIRO_DELIVERY,
  id: "giza",
  nameAr: "الجيزة",
  nameEn: "Giza",
  feeMinor: 4500,
};

type ShopData = TestServices["backend"]["shopRemote"]["data"];

/** The store has two products, and serves Cairo and Giza. */
export async function renderAppWithShop(
  data: Partial<ShopData> = {},
  role: StaffRole | null = null
) {
  const services = createTestServices();
  const { auth, callables, shopRemote } = services.backend;
  auth.refreshRole.mockResolvedValue(role);
  Object.assign(shopRemote.data, {
    products: [TOMATO_SEEDS, CLAY_POT],
    cities: [CAIRO_DELIVERY, GIZA_DELIVERY],
    ...data,
  });
  await renderApp({ services });
  return { services, callables, data: shopRemote.data };
}

export async function renderShop(data?: Partial<ShopData>) {
  const shop = await renderAppWithShop(data);
  await openTab("Store");
  return shop;
}

export async function renderShopConsole(data?: Partial<ShopData>) {
  const shop = await renderAppWithShop(data, "store");
  await pressControl("Profile");
  await pressControl("Store console");
  return shop;
}

export function createFailingCallable(details: BackendError["details"]) {
  return jest.fn().mockRejectedValue(new BackendError(details));
}

export function queryButton(name: string | RegExp) {
  return screen.queryByRole("button", { name });
}
