import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import { FlashList } from "@shopify/flash-list";
import { type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CatalogPlantRow } from "@/components/catalog/CatalogPlantRow";
import { TopBar } from "@/components/navigation/TopBar";
import type { AddPlantRoutes } from "@/components/navigation/types";
import {
  Button,
  Card,
  LIST_PROPS,
  Screen,
  SearchField,
  StatusView,
} from "@/components/ui";
import { sortForBrowsing } from "@/helpers/catalog/sortForBrowsing";
import { useLanguage } from "@/hooks/ui/useLanguage";
import { useSearchQuery } from "@/hooks/ui/useSearchQuery";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectCatalogSearchResults } from "@/store/catalog/searchSelectors";

import { styles } from "./styles";

export function PlantPickerScreen({
  navigation,
  route,
}: NativeStackScreenProps<AddPlantRoutes, "PlantPicker">): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { text, query, setText } = useSearchQuery();
  const results = useAppSelector((state) =>
    selectCatalogSearchResults(state, query)
  );
  const plants = useMemo(
    () => (query === "" ? sortForBrowsing(results, language) : results),
    [results, query, language]
  );

  return (
    <Screen isModal>
      <TopBar title={t("plant.add")} dismissType="close" />
      <View style={styles.search}>
        <SearchField
          label={t("plant.picker.search")}
          value={text}
          onChangeText={setText}
          autoFocus
        />
      </View>
      <FlashList
        {...LIST_PROPS}
        // A new query starts at the top, with its best match.
        key={query}
        data={plants}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <Card isList style={styles.row}>
            <CatalogPlantRow
              plant={item}
              onPress={() =>
                navigation.navigate("NewPlant", {
                  ...route.params,
                  catalogPlantId: item.id,
                })
              }
            />
          </Card>
        )}
        ListEmptyComponent={
          <StatusView
            size="compact"
            pose="thinking"
            title={t("plant.picker.noResultsTitle", { query })}
            message={t("plant.picker.noResultsMessage")}
          >
            <Button
              variant="secondary"
              size="compact"
              label={t("plant.picker.showAll")}
              onPress={() => setText("")}
            />
          </StatusView>
        }
      />
    </Screen>
  );
}
