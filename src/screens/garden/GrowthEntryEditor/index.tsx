import type { ReactNode } from "react";

import type { MainScreenProps } from "@/components/navigation/types";
import { Screen } from "@/components/ui";
import { getDailyHeights } from "@/helpers/garden/growthHistory";
import { useRoutePlant } from "@/hooks/garden/useRoutePlant";
import { useGoBackWhen } from "@/hooks/ui/useGoBackWhen";
import { useGetGrowthEntriesQuery } from "@/store/garden/historyApi";

import { GrowthEntryForm } from "./GrowthEntryForm";

export function GrowthEntryEditorScreen({
  route,
}: MainScreenProps<"GrowthEntryEditor">): ReactNode {
  const { plantId, entryId } = route.params;
  const plant = useRoutePlant(plantId);
  // Cached by the screen from which an existing entry is opened.
  const { data: entries = [], isLoading } = useGetGrowthEntriesQuery(plantId);
  const entry = entries.find(({ id }) => id === entryId);
  const isEntryMissing = entryId !== undefined && !entry;
  useGoBackWhen(plant !== undefined && isEntryMissing && !isLoading);

  return plant && !isEntryMissing ? (
    <GrowthEntryForm
      plant={plant}
      entry={entry}
      latestMeasurement={getDailyHeights(entries).at(-1)}
    />
  ) : (
    <Screen />
  );
}
