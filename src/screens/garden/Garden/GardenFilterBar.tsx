import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Chip, SearchField } from "@/components/ui";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectActivePlants } from "@/store/garden/gardenSelectors";

import { styles } from "./styles";

/** A smaller garden is quicker to scan than to search. */
const MIN_FILTERABLE_PLANT_COUNT = 10;

interface GardenFilterBarProps {
  text: string;
  onChangeText: (text: string) => void;
  onFocusChange: (isFocused: boolean) => void;
  isDueOnly: boolean;
  onChangeDueOnly: (isDueOnly: boolean) => void;
}

export function GardenFilterBar({
  text,
  onChangeText,
  onFocusChange,
  isDueOnly,
  onChangeDueOnly,
}: GardenFilterBarProps): ReactNode {
  const { t } = useTranslation();
  const isLargeGarden = useAppSelector(
    (state) => selectActivePlants(state).length >= MIN_FILTERABLE_PLANT_COUNT
  );
  if (!isLargeGarden && text === "" && !isDueOnly) return null;

  return (
    <View style={styles.filterBar}>
      <View style={styles.search}>
        <SearchField
          label={t("garden.search")}
          value={text}
          onChangeText={onChangeText}
          onFocusChange={onFocusChange}
        />
      </View>
      <Chip
        icon="water"
        label={t("garden.dueOnly")}
        isSelected={isDueOnly}
        onPress={() => onChangeDueOnly(!isDueOnly)}
      />
    </View>
  );
}
