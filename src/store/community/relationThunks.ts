import type { AppThunk } from "../types";

import { adjustProfileCount, gardenerApi } from "./gardenerApi";

// The follow list costs one read per follow, so a change patches the cache.

/** The thunk returns whether the cached list changed. */
function setListMembership(
  endpointName: "getFollowedIds" | "getBlockedIds",
  uid: string,
  isListed: boolean
): AppThunk<boolean> {
  const updateList = gardenerApi.util.updateQueryData(
    endpointName,
    undefined,
    (uids) => {
      const index = uids.indexOf(uid);
      if (isListed && index === -1) uids.push(uid);
      if (!isListed && index !== -1) uids.splice(index, 1);
    }
  );
  return (dispatch) => dispatch(updateList).patches.length > 0;
}

function setCachedFollow(uid: string, isFollowed: boolean): AppThunk<void> {
  return (dispatch, _getState, { account }) => {
    const hasChanged = dispatch(
      setListMembership("getFollowedIds", uid, isFollowed)
    );
    if (!hasChanged) return;

    const delta = isFollowed ? 1 : -1;
    dispatch(adjustProfileCount(uid, "followerCount", delta));
    dispatch(adjustProfileCount(account.uid, "followingCount", delta));
  };
}

export function setFollow(uid: string, isFollowed: boolean): AppThunk {
  return async (dispatch, _getState, { account, services }) => {
    await services.backend.communityRemote.setFollow(
      account.uid,
      uid,
      isFollowed
    );
    dispatch(setCachedFollow(uid, isFollowed));
  };
}

export function setBlock(uid: string, isBlocked: boolean): AppThunk {
  return async (dispatch, _getState, { account, services }) => {
    await services.backend.communityRemote.setBlock(
      account.uid,
      uid,
      isBlocked
    );
    dispatch(setListMembership("getBlockedIds", uid, isBlocked));
    if (isBlocked) {
      dispatch(setCachedFollow(uid, false));
    } else {
      dispatch(
        gardenerApi.util.updateQueryData(
          "getBlockedGardeners",
          undefined,
          (gardeners) => gardeners.filter(({ id }) => id !== uid)
        )
      );
    }
  };
}
