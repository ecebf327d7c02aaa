import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { PlantPicture } from "@/components/catalog/PlantPicture";
import { SearchableList } from "@/components/staff/SearchableList";
import {
  Card,
  Icon,
  ListRow,
  type QueryStatus,
  RadioChips,
  StatusView,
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
  const search = useSearchQuery();
  const { query } = search;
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
    <SearchableList
      search={search}
      searchLabel={t("editor.plants.search")}
      query={catalogQuery}
      items={isSearching ? plants : plantsByFilter[filter]}
      keyExtractor={({ id }) => id}
      renderItem={({ item: plant }) => (
        <Card isList>
          <ListRow
            leading={<PlantPicture catalogPlant={plant} size={56} />}
            title={getLocalizedField(plant, "name", language)}
            subtitle={
              plant.published
                ? plant.scientificName
                : t("editor.plants.unpublished")
            }
            trailing={
              plant.published ? undefined : (
                <Icon name="eye-off-outline" color="warning" />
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
        <RadioChips
          options={FILTERS}
          formatOption={(option) =>
            t(`editor.plants.filters.${option}`, {
              total: plantsByFilter[option].length,
            })
          }
          value={filter}
          onChange={setFilter}
        />
      }
      emptyState={
        <StatusView
          size="compact"
          title={t("editor.plants.emptyTitle")}
          message={t("editor.plants.emptyMessage")}
        />
      }
    />
  );
}
