import {
  IDENTITY_TRANSFORM,
  scaleImage,
  translateImage,
} from "./zoomTransform";

const LAYOUT = { viewport: { width: 400, height: 600 }, imageAspectRatio: 1 };
const CENTER = { x: 200, y: 300 };

describe("scaleImage", () => {
  it("keeps the focal point in position", () => {
    expect(
      scaleImage(IDENTITY_TRANSFORM, 2, { x: 300, y: 250 }, LAYOUT)
    ).toEqual({ scale: 2, x: -100, y: 50 });
  });

  it("stops at four times the fitted size", () => {
    expect(scaleImage(IDENTITY_TRANSFORM, 9, CENTER, LAYOUT).scale).toBe(4);
  });

  it("centres the image when it is zoomed all the way out", () => {
    expect(scaleImage({ scale: 2, x: 80, y: 40 }, 0.1, CENTER, LAYOUT)).toEqual(
      IDENTITY_TRANSFORM
    );
  });
});

describe("translateImage", () => {
  it("stops where the image's edges meet the viewport's", () => {
    expect(
      translateImage({ scale: 2, x: 0, y: 0 }, { x: 999, y: -999 }, LAYOUT)
    ).toEqual({ scale: 2, x: 200, y: -100 });
  });

  it("does not move along an axis on which the image fits", () => {
    expect(
      translateImage({ scale: 1.25, x: 0, y: 0 }, { x: 10, y: 10 }, LAYOUT)
    ).toEqual({ scale: 1.25, x: 10, y: 0 });
  });
});
