import { badges } from "@gharsa/content";

import { seedAchievements } from "../../dev/seed/seedAchievements";
import { writeContent } from "../../scripts/admin/writeContent";

export async function seedAchievementContent(admin) {
  await writeContent(admin.firestore, { badges });
  await seedAchievements(admin);
}
