import { screen } from "@testing-library/react-native";

import {
  bringAppToForeground,
  fillField,
  openTab,
  pressControl,
  renderApp,
  type TestServices,
} from "@/test-utils";
import { catalogPlants } from "@gharsa/content";
import type { CatalogPlant } from "@gharsa/domain";

type RenderAppOptions = Parameters<typeof renderApp>[0];

export function getBundledPlant(plantId: string) {
  return catalogPlants.find(({ id }) => id === plantId) as CatalogPlant;
}

export async function openCatalog(options?: RenderAppOptions) {
  const services = await renderApp(options);
  await openTab("Catalogue");
  return services;
}

/** Resolves once the debounced query has been applied. */
export async function typeCatalogQuery(text: string) {
  await fillField("Search in English or العربية", text);
  await screen.findByText(/^\d+ plants?$|^No plant matches/);
}

export async function openPlantPage(name: string, options?: RenderAppOptions) {
  const services = await openCatalog(options);
  const cellName = new RegExp(`^${name},`);
  if (!screen.queryByLabelText(cellName)) await typeCatalogQuery(name);
  await pressControl(cellName);
  return services;
}

/** Edits a plant on the server, then runs the next sync. */
export async function syncPlantEdit(
  { backend }: TestServices,
  plantId: string,
  changes: Partial<CatalogPlant>
) {
  backend.catalogRemote.setDocument("catalogPlants", plantId, {
    ...getBundledPlant(plantId),
    ...changes,
  });
  await bringAppToForeground();
}
