import sharp from "sharp";

import { DARK_PALETTE, LIGHT_PALETTE } from "@/theme/colors";

import type { RenderedPlant } from "./renderPlants";

const THEMES = { light: LIGHT_PALETTE, dark: DARK_PALETTE };

const LAYOUTS = {
  large: { imageSize: 210, cellWidth: 216, columnCount: 7, fontSize: 13 },
  small: { imageSize: 64, cellWidth: 84, columnCount: 18, fontSize: 8 },
};

/** Writes `<pathPrefix>-light.png` and `<pathPrefix>-dark.png`. */
export async function writeContactSheets(
  pathPrefix: string,
  plants: RenderedPlant[],
  layout: keyof typeof LAYOUTS
): Promise<void> {
  const { imageSize, cellWidth, columnCount, fontSize } = LAYOUTS[layout];
  const cellHeight = imageSize + fontSize * 2;
  const width = cellWidth * columnCount;
  const height = cellHeight * Math.ceil(plants.length / columnCount);
  const cells = await Promise.all(
    plants.map(async (plant, index) => ({
      ...plant,
      input: await sharp(plant.filePath).resize(imageSize).png().toBuffer(),
      left: (index % columnCount) * cellWidth + (cellWidth - imageSize) / 2,
      top: Math.floor(index / columnCount) * cellHeight,
    }))
  );
  for (const [themeName, theme] of Object.entries(THEMES)) {
    const tiles = cells.map(
      ({ id, tint, left, top }) =>
        `<rect x="${left}" y="${top}" width="${imageSize}" height="${imageSize}" rx="12" fill="${theme[`${tint}Tint`]}"/>
        <text x="${left + imageSize / 2}" y="${top + imageSize + fontSize * 1.2}" fill="${theme.text}">${id}</text>`
    );
    const sheet = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" font-family="sans-serif" font-size="${fontSize}" text-anchor="middle">
      <rect width="100%" height="100%" fill="${theme.surface}"/>${tiles.join("")}</svg>`;
    await sharp(Buffer.from(sheet))
      .composite(cells)
      .toFile(`${pathPrefix}-${themeName}.png`);
  }
}
