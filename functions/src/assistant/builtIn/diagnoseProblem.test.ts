import { bundledAssistant } from "./test-utils/bundledAssistant";
import type { DiagnosisInput } from "./types";

const MIN_SURE_CONFIDENCE = 0.4;
const WILTING = { part: "wholePlant", symptom: "wilting" } as const;
const STEM_HOLES = { part: "stem", symptom: "holes" } as const;

function listSureProblemIds(input: DiagnosisInput): string[] {
  return bundledAssistant
    .diagnoseProblem(input)
    .filter(({ confidence }) => confidence >= MIN_SURE_CONFIDENCE)
    .map(({ problem }) => problem.id);
}

describe("diagnoseProblem", () => {
  it.each([
    ["fine webs under the leaves", "spider-mites"],
    ["حاجات بيضا زي القطن", "mealybugs"],
    ["my tomatoes are black at the bottom", "blossom-end-rot"],
  ])("diagnoses the description %s", (description, problemId) => {
    expect(listSureProblemIds({ description })[0]).toBe(problemId);
  });

  it("diagnoses a defining sign", () => {
    expect(
      listSureProblemIds({ signs: [{ part: "leaves", symptom: "webbing" }] })
    ).toEqual(["spider-mites"]);
  });

  it.each([
    ["dry", "underwatering"],
    ["soggy", "root-rot"],
  ] as const)("explains wilting in %s soil as %s", (soil, problemId) => {
    expect(listSureProblemIds({ signs: [WILTING], soil })[0]).toBe(problemId);
  });

  it("ranks the plant's known problem first", () => {
    expect(
      listSureProblemIds({
        signs: [STEM_HOLES],
        catalogPlantId: "date-palm",
      })[0]
    ).toBe("red-palm-weevil");
  });

  it("omits a problem that the plant cannot get", () => {
    const matches = bundledAssistant.diagnoseProblem({
      signs: [STEM_HOLES],
      catalogPlantId: "apricot",
    });

    expect(matches.map(({ problem }) => problem.id)).toEqual(["stem-borers"]);
  });

  it("lets a description decide between the problems of a sign", () => {
    expect(
      listSureProblemIds({
        signs: [WILTING],
        description: "drooping since I repotted it",
      })[0]
    ).toBe("transplant-shock");
  });

  it.each([
    {},
    { soil: "dry" },
    { description: "it looks odd" },
    { description: "who won the league" },
  ] as const)("is not sure about %j", (input) => {
    expect(listSureProblemIds(input)).toEqual([]);
  });
});
