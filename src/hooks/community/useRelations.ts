import type { QueryStatus } from "@/components/ui";
import {
  useGetBlockedIdsQuery,
  useGetFollowedIdsQuery,
} from "@/store/community/gardenerApi";

const MAX_CACHE_AGE_SECONDS = 15 * 60;

/** Each listed uid costs a read, and this phone's changes patch the cache. */
const CACHE_OPTIONS = {
  refetchOnFocus: false,
  refetchOnMountOrArgChange: MAX_CACHE_AGE_SECONDS,
};

type UidListQuery = QueryStatus & { data?: string[] };

export function useFollowedIds({ skip = false } = {}): UidListQuery {
  return useGetFollowedIdsQuery(undefined, { ...CACHE_OPTIONS, skip });
}

/** Undefined until the list has loaded. Other follows cause no render. */
export function useIsFollowed(uid: string): boolean | undefined {
  return useGetFollowedIdsQuery(undefined, {
    ...CACHE_OPTIONS,
    selectFromResult: ({ data }) => ({ isFollowed: data?.includes(uid) }),
  }).isFollowed;
}

export function useBlockedIds(): UidListQuery {
  return useGetBlockedIdsQuery(undefined, CACHE_OPTIONS);
}
