import type { CatalogCollection } from "@/helpers/database";
import type { Badge, StaffRole } from "@gharsa/domain";

import { createTestServices } from "./createTestServices";
import { pressControl } from "./interactions";
import { renderApp } from "./renderApp";

/** Opens Profile, on a backend that accepts and serves every save. */
export async function renderProfileAs(
  role: StaffRole | null,
  badges: Badge[] = []
) {
  const services = createTestServices();
  const { achievementsRemote, auth, callables, catalogRemote } =
    services.backend;
  const badgesById = new Map(badges.map((badge) => [badge.id, badge]));

  function createSaveHandler(collection: CatalogCollection) {
    return jest.fn(({ content: { id, ...fields } }) => {
      catalogRemote.setDocument(collection, id, fields);
      return null;
    });
  }

  auth.refreshRole.mockResolvedValue(role);
  achievementsRemote.fetchBadges = async () => [...badgesById.values()];
  callables.saveCatalogPlant = createSaveHandler("catalogPlants");
  callables.saveDailyTip = createSaveHandler("dailyTips");
  callables.saveBadge = jest.fn(({ content }) => {
    badgesById.set(content.id, content);
    return null;
  });

  await renderApp({ services });
  await pressControl("Profile");
  return { services, callables };
}

export async function renderEditorConsole(badges: Badge[] = []) {
  const app = await renderProfileAs("editor", badges);
  await pressControl("Editor console");
  return app;
}

export function getSavedContent(callable: jest.Mock) {
  return callable.mock.lastCall[0].content;
}
