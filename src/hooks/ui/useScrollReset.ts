import type { FlashListRef } from "@shopify/flash-list";
import { type RefObject, useEffect } from "react";

/** Returns the list to its top whenever `resetKey` changes. */
export function useScrollReset<Item>(
  listRef: RefObject<FlashListRef<Item> | null>,
  resetKey: unknown
): void {
  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [listRef, resetKey]);
}
