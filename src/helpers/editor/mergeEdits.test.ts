import { mergeEdits } from "./mergeEdits";

function buildPairs(...plantIds) {
  return { pairs: plantIds.map((plantId) => ({ plantId })) };
}

describe("mergeEdits", () => {
  it("keeps both changes to different nested fields", () => {
    const result = mergeEdits({
      base: { guideEn: { soil: "Loam", light: "Sun" } },
      local: { guideEn: { soil: "Sand", light: "Sun" } },
      remote: { guideEn: { soil: "Loam", light: "Shade" } },
    });

    expect(result).toEqual({
      merged: { guideEn: { soil: "Sand", light: "Shade" } },
      overlaps: [],
    });
  });

  it("prefers the local value in an overlap, and reports the remote one", () => {
    const result = mergeEdits({
      base: { guideEn: { soil: "Loam" } },
      local: { guideEn: { soil: "Sand" } },
      remote: { guideEn: { soil: "Clay" } },
    });

    expect(result).toEqual({
      merged: { guideEn: { soil: "Sand" } },
      overlaps: [{ field: "guideEn", remoteValue: "Clay" }],
    });
  });

  it("reports no overlap for identical changes", () => {
    const { overlaps } = mergeEdits({
      base: { sun: "full" },
      local: { sun: "shade" },
      remote: { sun: "shade" },
    });

    expect(overlaps).toEqual([]);
  });

  it("applies the added and removed rows of both sides", () => {
    const { merged } = mergeEdits({
      base: buildPairs("basil", "sage"),
      local: buildPairs("sage", "dill"),
      remote: buildPairs("basil", "okra"),
    });

    expect(merged).toEqual(buildPairs("dill", "okra"));
  });

  it("merges a list of photo URLs row by row", () => {
    const { merged } = mergeEdits({
      base: { photos: ["/front", "/back"] },
      local: { photos: ["/back", "/side"] },
      remote: { photos: ["/front", "/back", "/top"] },
    });

    expect(merged).toEqual({ photos: ["/back", "/side", "/top"] });
  });
});
