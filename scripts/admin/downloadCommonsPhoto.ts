import { setTimeout } from "node:timers/promises";

import { z } from "zod";

import { type CatalogPhoto, SECOND_MS } from "@gharsa/domain";

/** Commons serves only a fixed set of widths, and this is one of them. */
const PHOTO_WIDTH_PIXELS = 1280;
const REQUEST_TIMEOUT_MS = 30 * SECOND_MS;
const DEFAULT_RETRY_DELAY_MS = 10 * SECOND_MS;
const MAX_REQUEST_ATTEMPTS = 5;

export interface CommonsSettings {
  apiUrl: string;
  /** An e-mail or web address, which Wikimedia requires in the User-Agent. */
  contact: string;
}

const imageInfoSchema = z.object({
  thumburl: z.url(),
  extmetadata: z.object({ LicenseShortName: z.object({ value: z.string() }) }),
});

const queryResponseSchema = z.object({
  query: z.object({
    pages: z.tuple([
      z.object({ imageinfo: z.array(imageInfoSchema).optional() }),
    ]),
  }),
});

/** `Retry-After` holds either seconds or a date. */
function getRetryDelayMs(response: Response): number {
  const retryAfter = response.headers.get("Retry-After") ?? "";
  if (/^\d+$/.test(retryAfter)) {
    return Number(retryAfter) * SECOND_MS;
  }
  const delayMs = Date.parse(retryAfter) - Date.now();
  return Number.isNaN(delayMs) ? DEFAULT_RETRY_DELAY_MS : Math.max(delayMs, 0);
}

async function fetchWithRetry(
  url: string,
  { contact }: CommonsSettings
): Promise<Response> {
  for (let attempt = 1; ; attempt++) {
    const response = await fetch(url, {
      headers: { "User-Agent": `GharsaContentImport/1.0 (${contact})` },
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (response.ok) {
      return response;
    }
    await response.body?.cancel();
    if (response.status !== 429 || attempt === MAX_REQUEST_ATTEMPTS) {
      throw new Error(`Commons answered ${response.status}.`);
    }
    await setTimeout(getRetryDelayMs(response));
  }
}

/** Throws unless Commons has the file, under the licence that we credit. */
export async function downloadCommonsPhoto(
  { fileName, license }: CatalogPhoto,
  settings: CommonsSettings
): Promise<Buffer> {
  const parameters = new URLSearchParams({
    action: "query",
    format: "json",
    formatversion: "2",
    redirects: "1",
    titles: `File:${fileName}`,
    prop: "imageinfo",
    iiprop: "url|extmetadata",
    iiextmetadatafilter: "LicenseShortName",
    iiurlwidth: String(PHOTO_WIDTH_PIXELS),
  });
  const response = await fetchWithRetry(
    `${settings.apiUrl}?${parameters}`,
    settings
  );
  const result = queryResponseSchema.safeParse(await response.json());
  if (!result.success) {
    throw new Error(`Unexpected answer: ${z.prettifyError(result.error)}`);
  }

  const imageInfo = result.data.query.pages[0].imageinfo?.[0];
  if (!imageInfo) {
    throw new Error("Commons has no such file.");
  }
  const commonsLicense = imageInfo.extmetadata.LicenseShortName.value;
  if (commonsLicense.toLowerCase() !== license.toLowerCase()) {
    throw new Error(`The licence is "${commonsLicense}", not "${license}".`);
  }

  const image = await fetchWithRetry(imageInfo.thumburl, settings);
  return Buffer.from(await image.arrayBuffer());
}
