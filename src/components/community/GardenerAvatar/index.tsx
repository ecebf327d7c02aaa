import type { ReactNode } from "react";

import { Avatar } from "@/components/profile/Avatar";
import { useServices } from "@/context/ServicesContext";
import type { Gardener } from "@/helpers/community/types";

interface GardenerAvatarProps {
  gardener: Gardener;
  size: number;
}

export function GardenerAvatar({
  gardener,
  size,
}: GardenerAvatarProps): ReactNode {
  const { media } = useServices();
  const { displayName, avatarUrl } = gardener;

  return (
    <Avatar
      name={displayName}
      uri={avatarUrl && media.resolveUri(avatarUrl, "thumbnail")}
      size={size}
    />
  );
}
