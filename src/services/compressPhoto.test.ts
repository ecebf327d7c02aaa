import { ImageManipulator } from "expo-image-manipulator";

import { compressPhoto } from "./compressPhoto";

jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

const SOURCE_URI = "file:///cache/original.heic";

function mockSourceImage(width, height) {
  const image = {
    width,
    height,
    saveAsync: jest.fn(async () => ({ uri: "file:///cache/saved.jpg" })),
    release: jest.fn(),
  };
  const context = {
    renderAsync: jest.fn(async () => image),
    resize: jest.fn(),
    release: jest.fn(),
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
  return { context, image };
}

it("resizes a large photo by its longer side only", async () => {
  const { context } = mockSourceImage(3024, 4032);

  await compressPhoto(SOURCE_URI);

  expect(context.resize.mock.calls).toEqual([[{ height: 1600 }]]);
});

it("does not enlarge a small photo", async () => {
  const { context } = mockSourceImage(640, 480);

  await compressPhoto(SOURCE_URI);

  expect(context.resize).not.toHaveBeenCalled();
});

it("converts a HEIC that needs no resize to JPEG", async () => {
  const { image } = mockSourceImage(640, 480);

  await compressPhoto(SOURCE_URI);

  expect(image.saveAsync.mock.lastCall).toMatchObject([{ format: "jpeg" }]);
});

it("releases every bitmap that it renders", async () => {
  const { context, image } = mockSourceImage(3024, 4032);

  await compressPhoto(SOURCE_URI);

  expect(image.release).toHaveBeenCalledTimes(
    context.renderAsync.mock.calls.length
  );
});
