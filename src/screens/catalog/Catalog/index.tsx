import { useNavigation, useScrollToTop } from "@react-navigation/native";
import {
  FlashList,
  type FlashListRef,
  type ListRenderItemInfo,
} from "@shopify/flash-list";
import {
  type ReactElement,
  type ReactNode,
  useMemo,
  useRef,
  useState,
} from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CatalogGridRow } from "@/components/catalog/CatalogGridRow";
import { TabHeader } from "@/components/navigation/TabHeader";
import {
  IconButton,
  LIST_PROPS,
  OfflineNotice,
  PullToRefresh,
  Screen,
  SearchField,
} from "@/components/ui";
import { useCatalogSearch } from "@/hooks/catalog/useCatalogSearch";
import { useGridRows } from "@/hooks/catalog/useGridRows";
import { useScrollReset } from "@/hooks/ui/useScrollReset";
import { useSearchQuery } from "@/hooks/ui/useSearchQuery";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { selectPublishedPlants } from "@/store/catalog/catalogSlice";
import { selectSowingContext } from "@/store/catalog/sowingSelectors";
import { syncWithBackend } from "@/store/sync/syncThunks";
import {
  type CatalogFilters,
  type CatalogPlant,
  filterCatalog,
} from "@gharsa/domain";

import { FilterSheet } from "./FilterSheet";
import { NoCatalogResults } from "./NoCatalogResults";
import { QuickFilters } from "./QuickFilters";
import { ResultSummary } from "./ResultSummary";
import { styles } from "./styles";

function renderGridRow({
  item,
}: ListRenderItemInfo<CatalogPlant[]>): ReactElement {
  return <CatalogGridRow plants={item} />;
}

export function CatalogScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const catalogSize = useAppSelector(selectPublishedPlants).length;
  const sowingContext = useAppSelector(selectSowingContext);
  const { text, query, setText } = useSearchQuery();
  const [filters, setFilters] = useState<CatalogFilters>({});
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const listRef = useRef<FlashListRef<CatalogPlant[]>>(null);

  const searchResults = useCatalogSearch(query);
  const plants = useMemo(
    () => filterCatalog(searchResults, filters, sowingContext),
    [searchResults, filters, sowingContext]
  );
  const rows = useGridRows(plants);
  const hasFilters = Object.values(filters).some(Boolean);
  const hasSearchResults = searchResults.length > 0;
  const showsSummary = hasFilters || (query !== "" && hasSearchResults);
  const filterProps = { filters, onChange: setFilters };

  useScrollToTop(listRef);
  useScrollReset(listRef, query);
  useScrollReset(listRef, filters);

  function openIdentifyMode(): void {
    navigation.navigate("Tabs", {
      screen: "AssistantTab",
      params: { screen: "Assistant", params: { mode: "identify" }, pop: true },
    });
  }

  /** Keeps a query that has matches. */
  function widenSearch(): void {
    setFilters({});
    if (!hasSearchResults) setText("");
  }

  return (
    <Screen>
      <TabHeader
        caption={t("catalog.caption", {
          plants: t("catalog.plantCount", { count: catalogSize }),
        })}
        title={t("catalog.title")}
      >
        <IconButton
          icon="scan-outline"
          label={t("catalog.identify")}
          onPress={openIdentifyMode}
        />
      </TabHeader>
      <View style={styles.search}>
        <SearchField
          label={t("plant.picker.search")}
          value={text}
          onChangeText={setText}
          trailing={
            <IconButton
              icon={hasFilters ? "options" : "options-outline"}
              variant={hasFilters ? "tonal" : "plain"}
              label={t("catalog.filters.title")}
              onPress={() => setIsSheetOpen(true)}
            />
          }
        />
      </View>
      <FlashList
        {...LIST_PROPS}
        ref={listRef}
        data={rows}
        renderItem={renderGridRow}
        refreshControl={
          <PullToRefresh onRefresh={() => dispatch(syncWithBackend())} />
        }
        ListHeaderComponent={
          <View style={styles.listHeader}>
            <QuickFilters {...filterProps} />
            <OfflineNotice message={t("catalog.offline")} />
            {showsSummary && (
              <ResultSummary {...filterProps} resultCount={plants.length} />
            )}
          </View>
        }
        ListEmptyComponent={
          <NoCatalogResults
            query={query}
            cause={hasSearchResults ? "filters" : "query"}
            onClear={widenSearch}
          />
        }
      />
      {isSheetOpen && (
        <FilterSheet
          {...filterProps}
          resultCount={plants.length}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
