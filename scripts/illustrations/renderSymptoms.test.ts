import { existsSync } from "node:fs";

import { listSymptomDrawings } from "./renderSymptoms";

it("has a rendered picture for every choice of the symptom picker", () => {
  const missingNames = listSymptomDrawings()
    .map(({ name }) => name)
    .filter((name) => !existsSync(`assets/symptoms/${name}.webp`));

  expect(missingNames).toEqual([]);
});
