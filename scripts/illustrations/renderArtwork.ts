import { mkdir, readdir, readFile, writeFile } from "node:fs/promises";
import path from "node:path";

import { encodeWebp, rasterizeSvg, type WebpFormat } from "./rasterize";

const SOURCE_DIRECTORY = "scripts/illustrations/artwork";
const ARTWORK_FORMAT: WebpFormat = { size: 360, quality: 85, alphaQuality: 80 };

const APP_ICONS = [
  // The App Store rejects an icon that has an alpha channel.
  { name: "icon", size: 1024, isOpaque: true },
  { name: "adaptive-icon", size: 1024 },
  { name: "monochrome-icon", size: 1024 },
  { name: "notification-icon", size: 96 },
  { name: "splash-icon", size: 1024 },
];

export async function renderAppIcons(outputDirectory: string): Promise<void> {
  await mkdir(outputDirectory, { recursive: true });
  for (const { name, size, isOpaque } of APP_ICONS) {
    const sourcePath = path.join(SOURCE_DIRECTORY, "app", `${name}.svg`);
    const image = rasterizeSvg(await readFile(sourcePath, "utf8"), size);
    await (isOpaque ? image.removeAlpha() : image)
      .png({ compressionLevel: 9 })
      .toFile(path.join(outputDirectory, `${name}.png`));
  }
}

export async function renderArtwork(outputDirectory: string): Promise<void> {
  await mkdir(outputDirectory, { recursive: true });
  const fileNames = await readdir(SOURCE_DIRECTORY);
  for (const fileName of fileNames.filter((name) => name.endsWith(".svg"))) {
    const svg = await readFile(path.join(SOURCE_DIRECTORY, fileName), "utf8");
    await writeFile(
      path.join(outputDirectory, `${path.parse(fileName).name}.webp`),
      await encodeWebp(svg, ARTWORK_FORMAT)
    );
  }
}
