import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { NoResultsView, QueryList, SearchField } from "@/components/ui";
import { isolateLeftToRight } from "@/helpers/text/isolateLeftToRight";
import type { useSearchQuery } from "@/hooks/ui/useSearchQuery";

import { styles } from "../ConsoleScreen/styles";

interface SearchableListProps<Item> extends ComponentProps<
  typeof QueryList<Item>
> {
  search: ReturnType<typeof useSearchQuery>;
  searchLabel: string;
  noResultsMessage?: string;
  /** For a search by phone number. */
  isSearchLeftToRight?: boolean;
}

/** A console's list under its search field. A search hides `header`. */
export function SearchableList<Item>({
  search: { text, query, setText },
  searchLabel,
  noResultsMessage,
  isSearchLeftToRight = false,
  header,
  emptyState,
  ...listProps
}: SearchableListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const isSearching = query !== "";

  return (
    <>
      <View style={styles.control}>
        <SearchField
          label={searchLabel}
          value={text}
          onChangeText={setText}
          isLeftToRight={isSearchLeftToRight}
        />
      </View>
      <QueryList
        scrollResetKey={query}
        {...listProps}
        header={!isSearching && header}
        emptyState={
          isSearching ? (
            <NoResultsView
              title={t("shop.noResults.title", {
                query: isSearchLeftToRight ? isolateLeftToRight(query) : query,
              })}
              message={noResultsMessage ?? t("shop.noResults.message")}
              clearLabel={t("shop.showAll")}
              onClear={() => setText("")}
            />
          ) : (
            emptyState
          )
        }
      />
    </>
  );
}
