import { renderAppIcons, renderArtwork } from "./renderArtwork";

async function renderIllustrations(): Promise<void> {
  await renderAppIcons("assets/app");
  await renderArtwork("assets/artwork");
}

void renderIllustrations();
