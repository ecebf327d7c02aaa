import type { IncomingMessage, ServerResponse } from "node:http";
import { setTimeout } from "node:timers/promises";

import { catalogPlants } from "@gharsa/content";

import {
  deleteUnreferencedMedia,
  readMedia,
} from "../../../functions/src/media/mediaStorage";
import { importPlantPhotos } from "../../../scripts/admin/importPlantPhotos";
import { createSolidImage } from "../../support/createSolidImage";
import {
  createTestServer,
  type TestServer,
} from "../../support/createTestServer";
import {
  type LocalHttpServer,
  startHttpServer,
} from "../../support/startHttpServer";

jest.mock("node:timers/promises");

const PHOTO = {
  fileName: "Basil & bees (2).jpg",
  author: "A. Author",
  license: "CC BY 4.0",
};

let server: TestServer;
let commons: LocalHttpServer;
let handleRequest: jest.MockedFunction<typeof answerAsCommons>;

/** A Commons whose only file is `PHOTO`. */
async function answerAsCommons(
  request: IncomingMessage,
  response: ServerResponse
) {
  const { pathname, searchParams } = new URL(request.url!, commons.origin);
  if (pathname === "/1280px.jpg") {
    response.end(await createSolidImage(40, 30).jpeg().toBuffer());
    return;
  }
  const imageInfo = {
    thumburl: `${commons.origin}/${searchParams.get("iiurlwidth")}px.jpg`,
    extmetadata: { LicenseShortName: { value: PHOTO.license } },
  };
  const page =
    searchParams.get("titles") === `File:${PHOTO.fileName}`
      ? { imageinfo: [imageInfo] }
      : { missing: true };
  response.end(JSON.stringify({ query: { pages: [page] } }));
}

async function answerTooManyRequests(
  _request: IncomingMessage,
  response: ServerResponse
) {
  response.writeHead(429, { "Retry-After": "7" }).end();
}

beforeEach(async () => {
  server = createTestServer();
  handleRequest = jest.fn(answerAsCommons);
  commons = await startHttpServer(handleRequest);
});
afterEach(() => {
  commons.stopServer();
  return server.closeConnections();
});

async function importPhotos(photos = [PHOTO]) {
  const { plant, failures } = await importPlantPhotos(
    {
      firestore: server.firestore,
      commons: {
        apiUrl: `${commons.origin}/w/api.php`,
        contact: "team@example.com",
      },
    },
    { ...catalogPlants[0]!, id: "basil", photos }
  );
  return { photos: plant.photos, failures };
}

describe("importPlantPhotos", () => {
  it("copies a photo into media storage, exempt from the clean-up", async () => {
    const { photos } = await importPhotos();
    await deleteUnreferencedMedia(server.firestore, {
      uploadedBefore: Number.MAX_SAFE_INTEGER,
    });

    expect(
      await readMedia(server.firestore, {
        url: photos[0]!.url!,
        variant: "full",
      })
    ).not.toBeNull();
  });

  it("names itself and a contact in every request", async () => {
    await importPhotos();

    expect(
      handleRequest.mock.calls.map(([{ headers }]) => headers["user-agent"])
    ).toEqual(Array(2).fill("GharsaContentImport/1.0 (team@example.com)"));
  });

  it("reuses the copy without a request when repeated", async () => {
    const firstResult = await importPhotos();
    handleRequest.mockClear();

    expect(await importPhotos()).toEqual(firstResult);
    expect(handleRequest).not.toHaveBeenCalled();
  });

  it("lists a missing file and continues with the next", async () => {
    const missingPhoto = { ...PHOTO, fileName: "Gone.jpg" };

    expect(await importPhotos([missingPhoto, PHOTO])).toEqual({
      photos: [missingPhoto, { ...PHOTO, url: expect.any(String) }],
      failures: ['basil, "Gone.jpg": Commons has no such file.'],
    });
  });

  it("does not copy a photo whose licence differs from its credit", async () => {
    const photo = { ...PHOTO, license: "CC0" };

    expect(await importPhotos([photo])).toEqual({
      photos: [photo],
      failures: [expect.stringContaining('is "CC BY 4.0", not "CC0"')],
    });
  });

  it("retries a 429 after its Retry-After", async () => {
    handleRequest.mockImplementationOnce(answerTooManyRequests);

    expect((await importPhotos()).failures).toEqual([]);
    expect(setTimeout).toHaveBeenCalledWith(7000);
  });

  it("gives up after five answers of 429", async () => {
    handleRequest.mockImplementation(answerTooManyRequests);

    expect((await importPhotos()).failures).toEqual([
      expect.stringContaining("Commons answered 429."),
    ]);
    expect(handleRequest).toHaveBeenCalledTimes(5);
  });
});
