import { createFakeMediaStore } from "../../../dev/fakes/createFakeMediaStore";
import { createFakePhotoFileStore } from "../../../dev/fakes/createFakePhotoFileStore";

import { listGalleryPhotos } from "./listGalleryPhotos";

const PHOTO = { fileName: "Basil.jpg", author: "Mona", license: "CC0" };

const services = {
  photoFiles: createFakePhotoFileStore(),
  media: {
    ...createFakeMediaStore(),
    resolveUri: (url: string) => `https://media.test${url}`,
  },
};

describe("listGalleryPhotos", () => {
  it.each([
    { url: "/serveMedia/1", expected: "https://media.test/serveMedia/1" },
    { url: "https://photos.test/1.jpg", expected: "https://photos.test/1.jpg" },
  ])("resolves $url to $expected", ({ url, expected }) => {
    expect(listGalleryPhotos(services, [{ ...PHOTO, url }])).toEqual([
      { uri: expected, credit: "Mona · CC0" },
    ]);
  });

  it("omits a photo that has no url", () => {
    expect(listGalleryPhotos(services, [PHOTO])).toEqual([]);
  });

  it("lists ownPhoto first, without a credit", () => {
    const photos = listGalleryPhotos(
      services,
      [{ ...PHOTO, url: "/serveMedia/1" }],
      { source: "remote", url: "/serveMedia/2" }
    );

    expect(photos).toEqual([
      { uri: "https://media.test/serveMedia/2", credit: null },
      { uri: "https://media.test/serveMedia/1", credit: "Mona · CC0" },
    ]);
  });
});
