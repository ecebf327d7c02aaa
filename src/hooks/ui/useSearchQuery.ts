import debounce from "lodash.debounce";
import { useEffect, useMemo, useState } from "react";

const DEFAULT_DELAY_MS = 150;

interface SearchQuery {
  /** What the field shows. */
  text: string;
  /** `text`, once typing has paused. Clearing the field applies at once. */
  query: string;
  setText: (text: string) => void;
}

export function useSearchQuery(
  delayMs: number = DEFAULT_DELAY_MS
): SearchQuery {
  const [text, setFieldText] = useState("");
  const [query, setQuery] = useState("");
  const setQueryDebounced = useMemo(
    () => debounce(setQuery, delayMs),
    [delayMs]
  );

  useEffect(() => setQueryDebounced.cancel, [setQueryDebounced]);

  function setText(nextText: string): void {
    setFieldText(nextText);
    setQueryDebounced(nextText.trim());
    if (nextText === "") setQueryDebounced.flush();
  }

  return { text, query, setText };
}
