import type { ReactNode } from "react";

import type { MainScreenProps } from "@/components/navigation/types";
import { Screen } from "@/components/ui";
import { useGoBackWhen } from "@/hooks/ui/useGoBackWhen";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectSpace } from "@/store/garden/gardenSlice";

import { SpaceForm } from "./SpaceForm";

export function SpaceEditorScreen({
  route,
}: MainScreenProps<"SpaceEditor">): ReactNode {
  const { spaceId } = route.params;
  const space = useAppSelector((state) => selectSpace(state, spaceId));
  const isDeleted = spaceId !== undefined && !space;
  useGoBackWhen(isDeleted);

  return isDeleted ? <Screen /> : <SpaceForm space={space} />;
}
