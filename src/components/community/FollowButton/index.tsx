import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui";
import { getGardenerName } from "@/helpers/community/getGardenerName";
import type { Gardener } from "@/helpers/community/types";
import { useBlockedIds, useIsFollowed } from "@/hooks/community/useRelations";
import { useToastAction } from "@/hooks/community/useToastAction";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { setFollow } from "@/store/community/relationThunks";
import { selectAccount } from "@/store/profile/profileSlice";

import { UnblockButton } from "../UnblockButton";

interface FollowButtonProps {
  gardener: Gardener;
  size?: "large" | "compact";
}

/** Becomes Unblock for a blocked gardener, and nothing for the viewer. */
export function FollowButton({
  gardener,
  size = "compact",
}: FollowButtonProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { uid } = useAppSelector(selectAccount);
  const isFollowed = useIsFollowed(gardener.id);
  const { data: blockedIds } = useBlockedIds();
  const { runAction, isRunning } = useToastAction(
    () => dispatch(setFollow(gardener.id, !isFollowed)),
    t("community.gardener.followRefused")
  );

  if (gardener.id === uid) return null;
  if (blockedIds?.includes(gardener.id)) {
    return <UnblockButton gardener={gardener} size={size} />;
  }

  const name = getGardenerName(t, gardener);
  return (
    <Button
      size={size}
      variant={isFollowed ? "secondary" : "primary"}
      icon={isFollowed ? "checkmark" : undefined}
      label={t(
        isFollowed ? "community.gardener.followed" : "community.gardener.follow"
      )}
      accessibleName={
        isFollowed
          ? t("community.gardener.unfollowName", { name })
          : t("community.gardener.followName", { name })
      }
      isDisabled={isFollowed === undefined}
      isLoading={isRunning}
      onPress={runAction}
    />
  );
}
