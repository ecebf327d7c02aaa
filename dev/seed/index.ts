import { badges, catalogPlants, dailyTips } from "@gharsa/content";
import type { CatalogPlant } from "@gharsa/domain";

import { findUser } from "../../functions/src/auth/findUser";
import { writeContent } from "../../scripts/admin/writeContent";
import { GARDENER_LOGIN, TEST_LOGINS } from "../testLogins";

import { connectAdmin } from "./connectAdmin";
import { seedAccount } from "./seedAccount";
import { seedAchievements } from "./seedAchievements";
import { seedCommunity } from "./seedCommunity";
import { seedGarden } from "./seedGarden";
import { seedShop } from "./seedShop";

/** A real project copies the photos instead, with `admin:import-content`. */
function linkPhotosToCommons(plant: CatalogPlant): CatalogPlant {
  const photos = plant.photos.map((photo) => ({
    ...photo,
    url: `https://commons.wikimedia.org/wiki/Special:FilePath/${encodeURIComponent(photo.fileName)}?width=960`,
  }));
  return { ...plant, photos };
}

async function seedEmulators(): Promise<void> {
  const admin = connectAdmin();
  await writeContent(admin.firestore, {
    badges,
    catalogPlants: catalogPlants.map(linkPhotosToCommons),
    dailyTips,
  });

  // Data from an earlier run is kept as the developer left it.
  if (!(await findUser(admin.auth, { uid: GARDENER_LOGIN.uid }))) {
    await Promise.all(TEST_LOGINS.map((login) => seedAccount(admin, login)));
    await seedAchievements(admin);
    await seedCommunity(admin);
    await seedShop(admin);
    await seedGarden(admin.firestore, GARDENER_LOGIN.uid, "en");
  }

  console.log("\nBrowser preview: http://localhost:8081");
  console.log("Test logins (one tap in the dev menu, at the screen's edge):");
  for (const { label, email } of TEST_LOGINS)
    console.log(`  ${label}: ${email}`);
}

void seedEmulators();
