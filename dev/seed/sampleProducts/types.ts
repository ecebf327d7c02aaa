import type { ShopRequest } from "@gharsa/domain";

export type SampleProduct = Omit<
  ShopRequest<"saveProduct">,
  "photos" | "currency" | "active" | "expected"
> & {
  /** Returns the image files, the cover first. */
  drawPictures: () => Promise<Buffer>[];
};
