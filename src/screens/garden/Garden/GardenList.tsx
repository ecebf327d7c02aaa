import { useFocusEffect, useScrollToTop } from "@react-navigation/native";
import {
  FlashList,
  type FlashListRef,
  type ListRenderItemInfo,
} from "@shopify/flash-list";
import { type ReactNode, useCallback, useMemo, useRef, useState } from "react";

import { EmptySpaceRow } from "@/components/garden/EmptySpaceRow";
import { PlantRow } from "@/components/garden/PlantRow";
import { SpaceHeader } from "@/components/garden/SpaceHeader";
import { SpaceMenu } from "@/components/garden/SpaceMenu";
import { StillWetSheet } from "@/components/garden/StillWetSheet";
import { LIST_PROPS, PullToRefresh } from "@/components/ui";
import type { StoredSpace } from "@/helpers/database";
import type { GardenPlant } from "@/helpers/garden/gardenPlant";
import { useWaterPlants } from "@/hooks/garden/useWaterPlants";
import { useScrollReset } from "@/hooks/ui/useScrollReset";
import { useSearchQuery } from "@/hooks/ui/useSearchQuery";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import {
  type GardenListItem,
  selectGardenListItems,
} from "@/store/garden/listSelectors";
import { sortPlantsByDueDate } from "@/store/garden/listThunks";
import { syncWithBackend } from "@/store/sync/syncThunks";

import { GardenFilterBar } from "./GardenFilterBar";
import { GardenFooter } from "./GardenFooter";
import { GardenOverview } from "./GardenOverview";
import { NoMatchingPlants } from "./NoMatchingPlants";

export function GardenList(): ReactNode {
  const dispatch = useAppDispatch();
  const waterPlants = useWaterPlants();
  const { text, query, setText } = useSearchQuery();
  const [isSearchFocused, setIsSearchFocused] = useState(false);
  const isSearching = isSearchFocused || text !== "";
  const [isDueOnly, setIsDueOnly] = useState(false);
  const [menuSpace, setMenuSpace] = useState<StoredSpace | null>(null);
  const [wetPlant, setWetPlant] = useState<GardenPlant | null>(null);
  const filter = useMemo(() => ({ query, isDueOnly }), [query, isDueOnly]);
  const items = useAppSelector((state) => selectGardenListItems(state, filter));
  const listRef = useRef<FlashListRef<GardenListItem>>(null);

  useScrollToTop(listRef);
  useScrollReset(listRef, isSearching);
  useFocusEffect(
    useCallback(() => dispatch(sortPlantsByDueDate()), [dispatch])
  );

  const renderItem = useCallback(
    ({ item: { type, id } }: ListRenderItemInfo<GardenListItem>) => {
      if (type === "space")
        return <SpaceHeader spaceId={id} onOpenMenu={setMenuSpace} />;
      if (type === "emptySpace") return <EmptySpaceRow spaceId={id} />;
      if (type === "footer") return <GardenFooter />;
      return (
        <PlantRow plantId={id} onWater={waterPlants} onStillWet={setWetPlant} />
      );
    },
    [waterPlants]
  );

  async function refreshGarden(): Promise<void> {
    await dispatch(syncWithBackend());
    dispatch(sortPlantsByDueDate());
  }

  function clearFilter(): void {
    setText("");
    setIsDueOnly(false);
  }

  return (
    <>
      <FlashList
        {...LIST_PROPS}
        ref={listRef}
        data={items}
        renderItem={renderItem}
        keyExtractor={({ type, id }) => `${type}/${id}`}
        getItemType={({ type }) => type}
        refreshControl={<PullToRefresh onRefresh={refreshGarden} />}
        ListHeaderComponent={
          <>
            {/* Hidden so that the field and its results fit above the keyboard. */}
            {!isSearching && <GardenOverview onWater={waterPlants} />}
            <GardenFilterBar
              text={text}
              onChangeText={setText}
              onFocusChange={setIsSearchFocused}
              isDueOnly={isDueOnly}
              onChangeDueOnly={setIsDueOnly}
            />
          </>
        }
        ListEmptyComponent={
          <NoMatchingPlants query={query} onClear={clearFilter} />
        }
      />
      {menuSpace && (
        <SpaceMenu
          space={menuSpace}
          onWater={waterPlants}
          onClose={() => setMenuSpace(null)}
        />
      )}
      {wetPlant && (
        <StillWetSheet plant={wetPlant} onClose={() => setWetPlant(null)} />
      )}
    </>
  );
}
