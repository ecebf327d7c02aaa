import type { ReactNode } from "react";

import { useAppSelector } from "@/hooks/useAppStore";
import { selectProfile } from "@/store/profile/profileSlice";

import { Avatar } from "../Avatar";

export function AvatarEditor(): ReactNode {
  const { displayName = "" } = useAppSelector(selectProfile);
  return <Avatar name={displayName} size={96} />;
}
