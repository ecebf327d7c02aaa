import { useSyncExternalStore } from "react";

import { getLanguage, i18n } from "@/i18n";
import type { Language } from "@gharsa/domain";

function subscribeToLanguage(onChange: () => void): () => void {
  i18n.on("languageChanged", onChange);
  return () => i18n.off("languageChanged", onChange);
}

/** Cheaper than `useTranslation`, which copies the instance on each mount. */
export function useLanguage(): Language {
  return useSyncExternalStore(subscribeToLanguage, getLanguage);
}
