import { type ReactNode, useState } from "react";

import type { MainScreenProps } from "@/components/navigation/types";
import { Screen } from "@/components/ui";
import { useRoutePlant } from "@/hooks/garden/useRoutePlant";
import { useGoBackWhen } from "@/hooks/ui/useGoBackWhen";

import { CareLogForm } from "./CareLogForm";

export function CareLogEditorScreen({
  route,
}: MainScreenProps<"CareLogEditor">): ReactNode {
  const { plantId, careLog, type = "water" } = route.params;
  const plant = useRoutePlant(plantId);
  const [isDeleted, setIsDeleted] = useState(false);
  useGoBackWhen(isDeleted);

  return plant && !isDeleted ? (
    <CareLogForm
      plant={plant}
      careLog={careLog}
      initialType={careLog?.type ?? type}
      onDeleted={() => setIsDeleted(true)}
    />
  ) : (
    <Screen />
  );
}
