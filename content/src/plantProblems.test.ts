import {
  normalizeSearchText,
  type PlantProblem,
  SYMPTOM_PARTS,
  SYMPTOMS,
} from "@gharsa/domain";

import { plantProblems } from "./assistantFiles";
import { plantFiles } from "./contentFiles";
import { findDuplicates } from "./test-utils/findDuplicates";

const PROBLEM_COUNT = 50;
const USUAL_SIGN_WEIGHT = 2;
const PICKER_SIGN_KEYS = SYMPTOMS.flatMap((symptom) =>
  SYMPTOM_PARTS[symptom].map((part) => getSignKey({ part, symptom }))
);

function getSignKey({ part, symptom }: { part: string; symptom: string }) {
  return `${part}.${symptom}`;
}

function findProblemIds(predicate: (problem: PlantProblem) => boolean) {
  return plantProblems.filter(predicate).map((problem) => problem.id);
}

describe("problems", () => {
  it(`number ${PROBLEM_COUNT}`, () => {
    expect(plantProblems.map((problem) => problem.id)).toHaveLength(
      PROBLEM_COUNT
    );
  });

  it("have a unique id", () => {
    expect(findDuplicates(plantProblems.map((problem) => problem.id))).toEqual(
      []
    );
  });

  it.each(["Ar", "En"] as const)("share no name or synonym in %s", (suffix) => {
    const names = plantProblems.flatMap((problem) => [
      ...new Set(
        [problem[`name${suffix}`], ...problem[`synonyms${suffix}`]].map(
          normalizeSearchText
        )
      ),
    ]);

    expect(findDuplicates(names)).toEqual([]);
  });

  it("have the same number of steps in both languages", () => {
    expect(
      findProblemIds(
        ({ stepsAr, stepsEn }) => stepsAr.length !== stepsEn.length
      )
    ).toEqual([]);
  });

  it("refer only to catalogue plants", () => {
    const knownIds = new Set(plantFiles.map((plant) => plant.id));
    const hostIds = plantProblems.flatMap((problem) => problem.plantIds);

    expect(hostIds.filter((id) => !knownIds.has(id))).toEqual([]);
  });

  it("name a host when they are host-specific", () => {
    expect(
      findProblemIds(
        ({ isHostSpecific, plantIds, categories }) =>
          isHostSpecific && plantIds.length + categories.length === 0
      )
    ).toEqual([]);
  });
});

describe("signs", () => {
  const signs = plantProblems.flatMap((problem) => problem.signs);

  it("are all offered by the symptom picker", () => {
    expect(
      signs.map(getSignKey).filter((key) => !PICKER_SIGN_KEYS.includes(key))
    ).toEqual([]);
  });

  it(`cover every pair of the picker with a weight of at least ${USUAL_SIGN_WEIGHT}`, () => {
    const coveredKeys = new Set(
      signs.filter((sign) => sign.weight >= USUAL_SIGN_WEIGHT).map(getSignKey)
    );

    expect(PICKER_SIGN_KEYS.filter((key) => !coveredKeys.has(key))).toEqual([]);
  });

  it("cover every pair of the picker with a problem that any plant can get", () => {
    const coveredKeys = new Set(
      plantProblems
        .filter((problem) => !problem.isHostSpecific)
        .flatMap((problem) => problem.signs.map(getSignKey))
    );

    expect(PICKER_SIGN_KEYS.filter((key) => !coveredKeys.has(key))).toEqual([]);
  });

  it("appear once in a problem", () => {
    expect(
      findProblemIds(
        (problem) => findDuplicates(problem.signs.map(getSignKey)).length > 0
      )
    ).toEqual([]);
  });
});
