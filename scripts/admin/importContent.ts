import { initializeApp } from "firebase-admin/app";
import { getFirestore } from "firebase-admin/firestore";
import { z } from "zod";

import { badges, catalogPlants, dailyTips } from "@gharsa/content";
import { getCatalogPlantPath } from "@gharsa/domain";

import { importPlantPhotos } from "./importPlantPhotos";
import { linkImportedPhotos } from "./linkImportedPhotos";
import { runCommand } from "./runCommand";
import { writeContent } from "./writeContent";

const optionsSchema = z.object({
  project: z.string().min(1),
  "commons-api-url": z.url(),
  contact: z.string().min(1),
});

function printList(title: string, items: string[]): void {
  console.log([`${title}: ${items.length}`, ...items].join("\n  "));
}

async function importContent({
  project,
  contact,
  "commons-api-url": apiUrl,
}: z.output<typeof optionsSchema>): Promise<void> {
  const firestore = getFirestore(initializeApp({ projectId: project }));
  const context = { firestore, commons: { apiUrl, contact } };
  const results = [];
  for (const [index, plant] of catalogPlants.entries()) {
    const result = await importPlantPhotos(context, plant);
    const photoCount = plant.photos.length;
    console.log(
      `[${index + 1}/${catalogPlants.length}] ${plant.id}: ${photoCount - result.failures.length} of ${photoCount} photos`
    );
    results.push(result);
  }

  const report = await writeContent(firestore, {
    badges,
    catalogPlants: results.map(({ plant }) => plant),
    dailyTips,
  });
  for (const { plant } of results) {
    if (report.edited.includes(getCatalogPlantPath(plant.id))) {
      await linkImportedPhotos(firestore, plant);
    }
  }
  const failures = results.flatMap((result) => result.failures);
  console.log(`Written: ${report.written.length}`);
  console.log(`Unchanged: ${report.unchanged.length}`);
  printList("Kept because they were edited", report.edited);
  printList("Failed photos, which the next run retries", failures);
  process.exitCode = failures.length > 0 ? 1 : 0;
}

runCommand({
  usage:
    "npm run admin:import-content -- --project ID --commons-api-url URL --contact EMAIL",
  optionsSchema,
  handleOptions: importContent,
});
