import sharp from "sharp";

import { getThumbnailUrl } from "@gharsa/domain";

import {
  getEmulatorFunctionsOrigin,
  LOOPBACK_HOST,
} from "../../../dev/emulators";
import { createEmulatorClient } from "../../support/createEmulatorClient";
import { createSolidImage } from "../../support/createSolidImage";

const ORIGIN = getEmulatorFunctionsOrigin(LOOPBACK_HOST);

const client = createEmulatorClient();
let url: string;

beforeAll(async () => {
  await client.signInAsNewUser();
  const file = await createSolidImage(800, 600).jpeg().toBuffer();
  ({ url } = await client.callFunction("uploadMedia", {
    base64: file.toString("base64"),
  }));
});
afterAll(() => client.closeConnections());

async function fetchImageMetadata(path: string) {
  const response = await fetch(ORIGIN + path);
  return sharp(Buffer.from(await response.arrayBuffer())).metadata();
}

describe("serveMedia", () => {
  it("serves an uploaded photo as WebP", async () => {
    expect(await fetchImageMetadata(url)).toMatchObject({
      format: "webp",
      width: 800,
      height: 600,
    });
  });

  it("serves its thumbnail", async () => {
    expect(await fetchImageMetadata(getThumbnailUrl(url))).toMatchObject({
      width: 400,
      height: 300,
    });
  });

  it("lets only the phone cache it", async () => {
    const { headers } = await fetch(ORIGIN + url, { method: "HEAD" });

    expect(headers.get("Cache-Control")).toBe(
      "private, max-age=31536000, immutable"
    );
  });

  it.each(["", "/not-an-id", `/${"0".repeat(32)}`])(
    "answers 404 to /serveMedia%s",
    async (path) => {
      expect((await fetch(`${ORIGIN}/serveMedia${path}`)).status).toBe(404);
    }
  );

  it("answers 405 to DELETE", async () => {
    expect((await fetch(ORIGIN + url, { method: "DELETE" })).status).toBe(405);
  });
});
