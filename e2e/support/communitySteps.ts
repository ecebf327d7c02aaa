import { drawGardenScene } from "../../dev/seed/drawGardenScene";

import { pickFromGallery } from "./growthSteps";

export function openCommunity({ app, t }) {
  return app.pressControl(t("common.tabs.community"), "tab");
}

/** Adds a drawn `scene` to the open New post form, as a gallery photo. */
export async function addScenePhoto({ app, page, t }, scene) {
  await app.pressControl(t("community.newPost.addPhotos"));
  await pickFromGallery({ app, page, t }, await drawGardenScene(scene));
  await app
    .getControl(t("photos.sources.gallery"))
    .waitFor({ state: "hidden" });
}
