import { selectMatches } from "./selectMatches";

const CANDIDATES = ["basil", "dill", "mint", "sage"].map((id) => ({ id }));

function selectIds(...scores: [id: string, confidence: number][]): string[] {
  return selectMatches(
    scores.map(([id, confidence]) => ({ id, confidence })),
    CANDIDATES
  ).map(({ candidate }) => candidate.id);
}

describe("selectMatches", () => {
  it("keeps a confidence of 0.4 and drops one of 0.3", () => {
    expect(selectIds(["basil", 0.4], ["mint", 0.3])).toEqual(["basil"]);
  });

  it("drops an id that is not a candidate", () => {
    expect(selectIds(["triffid", 0.9], ["mint", 0.5])).toEqual(["mint"]);
  });

  it("keeps the three most confident, best first", () => {
    expect(
      selectIds(["basil", 0.5], ["dill", 0.6], ["mint", 0.8], ["sage", 0.7])
    ).toEqual(["mint", "sage", "dill"]);
  });

  it("lists a repeated id once", () => {
    expect(selectIds(["basil", 0.9], ["basil", 0.8])).toEqual(["basil"]);
  });
});
