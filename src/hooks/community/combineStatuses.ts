import type { QueryStatus } from "@/components/ui";

/** The status of `first`. Its Retry also repeats `second`, if that failed too. */
export function combineStatuses(
  first: QueryStatus,
  second: QueryStatus
): QueryStatus {
  return {
    ...first,
    refetch: () =>
      Promise.all([first.refetch(), second.error && second.refetch()]),
  };
}
