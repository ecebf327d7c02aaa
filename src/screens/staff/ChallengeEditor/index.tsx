import { type ReactNode, useState } from "react";

import type { MainScreenProps } from "@/components/navigation/types";
import { Screen } from "@/components/ui";
import { useGoBackWhen } from "@/hooks/ui/useGoBackWhen";

import { ChallengeForm } from "./ChallengeForm";

export function ChallengeEditorScreen({
  route,
}: MainScreenProps<"ChallengeEditor">): ReactNode {
  const [isDeleted, setIsDeleted] = useState(false);
  useGoBackWhen(isDeleted);

  return isDeleted ? (
    <Screen />
  ) : (
    <ChallengeForm
      challenge={route.params.challenge}
      onDeleted={() => setIsDeleted(true)}
    />
  );
}
