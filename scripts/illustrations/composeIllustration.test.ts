import { composeFittedSvg, composeSvg } from "./composeIllustration";
import { drawEllipse } from "./drawing/svg";
import { SOIL_MOUND } from "./parts/containers";
import { CANVAS_SIZE, rasterizeSvg } from "./rasterize";
import { PLANT_RECIPES } from "./recipes";
import { CATEGORY_RECIPES } from "./recipes/categories";

describe("composeFittedSvg", () => {
  it("shrinks an oversized plant until the canvas contains it", async () => {
    const svg = await composeFittedSvg({
      tint: "green",
      container: SOIL_MOUND,
      plant: { back: drawEllipse({ y: -70, rx: 90, ry: 70 }, "#55A86B") },
    });

    const { info } = await rasterizeSvg(svg, CANVAS_SIZE)
      .trim()
      .toBuffer({ resolveWithObject: true });

    expect(info.width).toBeLessThan(CANVAS_SIZE - 8);
    expect(info.trimOffsetTop).toBeLessThan(0);
  });
});

describe("composeSvg", () => {
  it("renders a distinct SVG for every recipe, even in the same container", () => {
    const recipes = { ...PLANT_RECIPES, ...CATEGORY_RECIPES };
    const idsBySvg = new Map<string, string[]>();

    for (const [id, recipe] of Object.entries(recipes)) {
      const svg = composeSvg({ ...recipe, container: SOIL_MOUND });
      idsBySvg.set(svg, [...(idsBySvg.get(svg) ?? []), id]);
    }

    const duplicateIds = [...idsBySvg.values()].filter((ids) => ids.length > 1);
    expect(duplicateIds).toEqual([]);
  });
});
