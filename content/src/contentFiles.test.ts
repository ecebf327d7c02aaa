import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { gardeningTopics, plantProblems } from "./assistantFiles";
import { dailyTips, plantFiles, plantPairs } from "./contentFiles";

const CONTENT_DIRECTORY = path.join(__dirname, "..");

function listJsonFiles(subdirectory: string) {
  const directory = path.join(CONTENT_DIRECTORY, subdirectory);
  return readdirSync(directory, { encoding: "utf8", recursive: true })
    .filter((relativePath) => relativePath.endsWith(".json"))
    .map((relativePath) => path.join(directory, relativePath));
}

function countEntries(subdirectory: string) {
  return listJsonFiles(subdirectory).flatMap((filePath) =>
    JSON.parse(readFileSync(filePath, "utf8"))
  ).length;
}

describe("contentFiles", () => {
  it("imports every plant file from plants/<category>/<id>.json", () => {
    const importedPaths = plantFiles.map(({ category, id }) =>
      path.join(CONTENT_DIRECTORY, "plants", category, `${id}.json`)
    );

    expect(importedPaths.sort()).toEqual(listJsonFiles("plants").sort());
  });

  it("imports every pair file", () => {
    expect(plantPairs).toHaveLength(countEntries("pairs"));
  });

  it("imports every tip file", () => {
    expect(dailyTips).toHaveLength(countEntries("tips"));
  });
});

describe("assistantFiles", () => {
  it("imports every problem file", () => {
    expect(plantProblems).toHaveLength(countEntries("problems"));
  });

  it("imports every topic file", () => {
    expect(gardeningTopics).toHaveLength(countEntries("topics"));
  });
});
