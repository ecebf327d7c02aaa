import { createHash } from "node:crypto";

import { catalogPlants, CONTENT_VERSION, dailyTips } from "./catalog";

const HASH_LENGTH = 12;

describe("CONTENT_VERSION", () => {
  it("equals the hash of the plants and tips", () => {
    const expectedVersion = createHash("sha256")
      .update(JSON.stringify({ catalogPlants, dailyTips }))
      .digest("hex")
      .slice(0, HASH_LENGTH);

    expect(CONTENT_VERSION).toBe(expectedVersion);
  });
});
