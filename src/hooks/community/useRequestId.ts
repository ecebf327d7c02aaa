import { useRef } from "react";

import { useServices } from "@/context/ServicesContext";

type SendWithRequestId = (
  contentKey: string,
  sendRequest: (requestId: string) => Promise<unknown>
) => Promise<void>;

/** A retry with the same `contentKey` gets the id of the attempt that failed. */
export function useRequestId(): SendWithRequestId {
  const { createUuid } = useServices();
  const pendingIds = useRef(new Map<string, string>());

  return async (contentKey, sendRequest) => {
    const requestId = pendingIds.current.get(contentKey) ?? createUuid();
    pendingIds.current.set(contentKey, requestId);
    await sendRequest(requestId);
    pendingIds.current.clear();
  };
}
