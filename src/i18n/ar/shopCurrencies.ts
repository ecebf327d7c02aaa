import type { shopCurrencies as english } from "../en/shopCurrencies";
import type { ArabicResource } from "../types";

export const shopCurrencies: ArabicResource<typeof english> = {
  EGP: { symbol: "ج.م", name: "جنيه مصري" },
  SAR: { symbol: "ر.س", name: "ريال سعودي" },
  AED: { symbol: "د.إ", name: "درهم إماراتي" },
  JOD: { symbol: "د.أ", name: "دينار أردني" },
  KWD: { symbol: "د.ك", name: "دينار كويتي" },
  QAR: { symbol: "ر.ق", name: "ريال قطري" },
  BHD: { symbol: "د.ب", name: "دينار بحريني" },
  OMR: { symbol: "ر.ع", name: "ريال عُماني" },
  IQD: { symbol: "د.ع", name: "دينار عراقي" },
  LBP: { symbol: "ل.ل", name: "ليرة لبنانية" },
  LYD: { symbol: "د.ل", name: "دينار ليبي" },
  TND: { symbol: "د.ت", name: "دينار تونسي" },
  DZD: { symbol: "د.ج", name: "دينار جزائري" },
  MAD: { symbol: "د.م", name: "درهم مغربي" },
  USD: { symbol: "دولار", name: "دولار أمريكي" },
  EUR: { symbol: "يورو", name: "يورو" },
};
