import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PlantPicture } from "@/components/catalog/PlantPicture";
import { NoSearchResults } from "@/components/shop/NoSearchResults";
import { ConsoleSearchField } from "@/components/staff/ConsoleScreen";
import {
  Card,
  Chip,
  ChipRow,
  ListRow,
  QueryList,
  type QueryStatus,
  StatusView,
  Tag,
} from "@/components/ui";
import { useLanguage } from "@/hooks/ui/useLanguage";
import { useSearchQuery } from "@/hooks/ui/useSearchQuery";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectEditablePlants } from "@/store/editor/editorSelectors";
import { getLocalizedField } from "@gharsa/domain";

const FILTERS = ["all", "unpublished"] as const;

export function PlantList({
  catalogQuery,
}: {
  catalogQuery: QueryStatus;
}): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const { text, query, setText } = useSearchQuery();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>("all");
  const plants = useAppSelector((state) =>
    selectEditablePlants(state, query, language)
  );
  const plantsByFilter = {
    all: plants,
    unpublished: plants.filter(({ published }) => !published),
  };
  const isSearching = query !== "";

  return (
    <>
      <ConsoleSearchField
        label={t("editor.plants.search")}
        value={text}
        onChangeText={setText}
      />
      <QueryList
        // A new query starts at the top.
        key={query}
        query={catalogQuery}
        items={isSearching ? plants : plantsByFilter[filter]}
        keyExtractor={({ id }) => id}
        renderItem={({ item: plant }) => (
          <Card isList>
            <ListRow
              leading={<PlantPicture catalogPlant={plant} size={56} />}
              title={getLocalizedField(plant, "name", language)}
              subtitle={plant.scientificName}
              trailing={
                plant.published ? undefined : (
                  <View>
                    <Tag
                      tone="warning"
                      label={t("editor.plants.unpublished")}
                    />
                  </View>
                )
              }
              onPress={() =>
                navigation.navigate("CatalogPlantEditor", { content: plant })
              }
            />
          </Card>
        )}
        skeleton={null}
        header={
          !isSearching && (
            <ChipRow>
              {FILTERS.map((option) => (
                <Chip
                  key={option}
                  role="radio"
                  label={t(`editor.plants.filters.${option}`, {
                    total: plantsByFilter[option].length,
                  })}
                  isSelected={option === filter}
                  onPress={() => setFilter(option)}
                />
              ))}
            </ChipRow>
          )
        }
        emptyState={
          isSearching ? (
            <NoSearchResults query={query} onClear={() => setText("")} />
          ) : (
            <StatusView
              size="compact"
              title={t("editor.plants.emptyTitle")}
              message={t("editor.plants.emptyMessage")}
            />
          )
        }
      />
    </>
  );
}
