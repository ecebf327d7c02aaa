import { getResizeTarget } from "./getResizeTarget";

describe("getResizeTarget", () => {
  it.each([
    [4032, 3024, { width: 1600 }],
    [3024, 4032, { height: 1600 }],
    [1601, 1601, { height: 1600 }],
    [12000, 900, { width: 1600 }],
  ])("limits only the longer side of %i × %i", (width, height, expected) => {
    expect(getResizeTarget({ width, height })).toEqual(expected);
  });

  it.each([
    [1600, 1200],
    [640, 480],
  ])("leaves %i × %i at its size", (width, height) => {
    expect(getResizeTarget({ width, height })).toBeNull();
  });
});
