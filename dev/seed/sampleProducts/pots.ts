import { createPot } from "../../../scripts/illustrations/parts/containers";
import { drawEmptyPot } from "../drawProductPictures";

import type { SampleProduct } from "./types";

export const SAMPLE_POTS: SampleProduct[] = [
  {
    id: "clay-pot",
    nameEn: "Clay pot, 25 cm",
    nameAr: "أصيص فخار 25 سم",
    descriptionEn: "Unglazed clay that keeps roots cool, with a drainage hole.",
    descriptionAr: "فخار غير مطلي يبقي الجذور باردة، وبه فتحة تصريف.",
    priceMinor: 9500,
    initialStock: 70,
    drawPictures: () => [
      drawEmptyPot(createPot("classic", "terracotta"), "sand"),
    ],
  },
  {
    id: "ribbed-pot",
    nameEn: "Ribbed pot, 18 cm",
    nameAr: "أصيص مضلّع 18 سم",
    descriptionEn: "Glazed ceramic for a houseplant, with a saucer.",
    descriptionAr: "خزف مطلي لنباتات المنزل، ومعه طبق.",
    priceMinor: 13000,
    initialStock: 26,
    drawPictures: () => [drawEmptyPot(createPot("cylinder", "teal"), "sage")],
  },
  {
    id: "window-box",
    nameEn: "Window box, 60 cm",
    nameAr: "حوض شرفة 60 سم",
    descriptionEn: "Room for three herbs along a balcony rail.",
    descriptionAr: "يتسع لثلاثة أعشاب على سور الشرفة.",
    priceMinor: 17500,
    initialStock: 19,
    drawPictures: () => [drawEmptyPot(createPot("trough", "teal"), "green")],
  },
  {
    id: "painted-jar",
    nameEn: "Painted jar, 22 cm",
    nameAr: "جرة مزخرفة 22 سم",
    descriptionEn: "Painted by hand, so no two are the same.",
    descriptionAr: "مزخرفة يدويًا، فلا تتشابه اثنتان.",
    priceMinor: 21000,
    initialStock: 5,
    drawPictures: () => [drawEmptyPot(createPot("jar", "blue"), "yellow")],
  },
  {
    id: "succulent-bowl",
    nameEn: "Succulent bowl, 28 cm",
    nameAr: "وعاء عصاريات 28 سم",
    descriptionEn: "Wide and shallow, so the soil dries quickly.",
    descriptionAr: "واسع وقليل العمق لتجف التربة سريعًا.",
    priceMinor: 14000,
    initialStock: 16,
    drawPictures: () => [drawEmptyPot(createPot("bowl", "rose"), "lilac")],
  },
  {
    id: "wooden-tub",
    nameEn: "Wooden tub, 45 cm",
    nameAr: "برميل خشبي 45 سم",
    descriptionEn: "Holds 50 litres, enough for a lemon or an olive tree.",
    descriptionAr: "سعته 50 لترًا، ويكفي لشجرة ليمون أو زيتون.",
    priceMinor: 39000,
    initialStock: 8,
    drawPictures: () => [drawEmptyPot(createPot("tub", "wood"), "green")],
  },
  {
    id: "ochre-pot",
    nameEn: "Ochre pot, 15 cm",
    nameAr: "أصيص أصفر 15 سم",
    descriptionEn: "A small glazed pot for a windowsill.",
    descriptionAr: "أصيص صغير مطلي لحافة النافذة.",
    priceMinor: 5500,
    initialStock: 44,
    drawPictures: () => [drawEmptyPot(createPot("classic", "ochre"), "peach")],
  },
].map((fields) => ({ ...fields, category: "pots", catalogPlantId: null }));
