import sharp from "sharp";

import type { MediaStore } from "@/services/types";
import { MAX_PHOTO_BYTES, mediaUrlSchema } from "@gharsa/domain";

import { createFakeMediaStore } from "../../../dev/fakes/createFakeMediaStore";
import {
  createEmulatorAccount,
  type EmulatorAccount,
} from "../../support/createEmulatorAccount";
import { createSolidImage } from "../../support/createSolidImage";

let account: EmulatorAccount;
let jpeg: Buffer;

beforeAll(async () => {
  account = await createEmulatorAccount();
  jpeg = await createSolidImage(40, 30).jpeg().toBuffer();
});

afterAll(() => account.closeConnections());

describe.each<[string, () => MediaStore]>([
  ["fake", createFakeMediaStore],
  ["callable", () => account.media],
])("the %s MediaStore", (_name, createStore) => {
  let store: MediaStore;

  function uploadBytes(bytes: Buffer) {
    return store.upload({ base64: bytes.toString("base64") });
  }

  /** Null if the address does not serve an image. */
  async function fetchImageMetadata(
    url: string,
    size: "full" | "thumbnail" = "full"
  ) {
    const response = await fetch(store.resolveUri(url, size));
    const bytes = Buffer.from(await response.arrayBuffer());
    return response.ok && bytes.length > 0 ? sharp(bytes).metadata() : null;
  }

  beforeEach(() => {
    store = createStore();
  });

  test("returns a URL that a document can store", async () => {
    const { url } = await uploadBytes(jpeg);

    expect(mediaUrlSchema.parse(url)).toBe(url);
  });

  test.each(["full", "thumbnail"] as const)(
    "serves the %s image",
    async (size) => {
      const { url } = await uploadBytes(jpeg);

      expect(await fetchImageMetadata(url, size)).toMatchObject({
        width: 40,
        height: 30,
      });
    }
  );

  test("removes one upload and keeps an identical one", async () => {
    const removed = await uploadBytes(jpeg);
    const kept = await uploadBytes(jpeg);

    await store.remove(removed.url);

    expect(await fetchImageMetadata(removed.url)).toBeNull();
    expect(await fetchImageMetadata(kept.url)).not.toBeNull();
  });

  test("accepts a repeated removal", async () => {
    const { url } = await uploadBytes(jpeg);
    await store.remove(url);

    await expect(store.remove(url)).resolves.toBeUndefined();
  });

  test.each(["", "plain text"])(
    "refuses the file %j as not an image",
    async (content) => {
      await expect(uploadBytes(Buffer.from(content))).rejects.toMatchObject({
        name: "BackendError",
        details: { code: "mediaNotAnImage" },
      });
    }
  );

  test("refuses a file one byte over the size limit", async () => {
    const paddedJpeg = Buffer.concat([jpeg], MAX_PHOTO_BYTES + 1);

    await expect(uploadBytes(paddedJpeg)).rejects.toMatchObject({
      name: "BackendError",
      details: { code: "mediaTooLarge" },
    });
  });
});
