import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SUN_ICONS } from "@/components/catalog/sunIcons";
import {
  BottomSheet,
  Button,
  Card,
  ChipGroup,
  Field,
  Icon,
  PictureTile,
  SwitchRow,
} from "@/components/ui";
import { formatSowingContext } from "@/helpers/catalog/formatSowing";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectSowingContext } from "@/store/catalog/sowingSelectors";
import { SUN_NEEDS } from "@gharsa/domain";

import { CategoryChips } from "./CategoryChips";
import { styles } from "./styles";
import { TOGGLE_FILTER_ICONS, TOGGLE_FILTERS } from "./toggleFilters";
import type { FilterControlProps } from "./types";

interface FilterSheetProps extends FilterControlProps {
  resultCount: number;
  onClose: () => void;
}

/** Each change applies at once, so closing the sheet discards nothing. */
export function FilterSheet({
  filters,
  onChange,
  resultCount,
  onClose,
}: FilterSheetProps): ReactNode {
  const { t } = useTranslation();
  const sowingContext = useAppSelector(selectSowingContext);
  const hints = {
    sowNow: formatSowingContext(t, sowingContext),
    petSafe: t("catalog.filters.petSafeHint"),
    lowWater: t("catalog.filters.lowWaterHint"),
  };

  return (
    <BottomSheet
      title={t("catalog.filters.title")}
      onClose={onClose}
      footer={
        <View style={styles.sheetActions}>
          <Button
            variant="secondary"
            label={t("catalog.filters.clear")}
            onPress={() => onChange({})}
          />
          <Button
            label={
              resultCount === 0
                ? t("catalog.filters.noMatches")
                : t("catalog.filters.showResults", { count: resultCount })
            }
            isDisabled={resultCount === 0}
            onPress={onClose}
            style={styles.showResultsButton}
          />
        </View>
      }
    >
      <Field label={t("catalog.filters.category")}>
        <ChipGroup>
          <CategoryChips filters={filters} onChange={onChange} />
        </ChipGroup>
      </Field>
      <Field label={t("catalog.facts.sun")}>
        <ChipGroup>
          {SUN_NEEDS.map((sun) => (
            <PictureTile
              key={sun}
              role="checkbox"
              label={t(`plant.sun.${sun}`)}
              isSelected={filters.sun === sun}
              onPress={() =>
                onChange({ ...filters, sun: filters.sun === sun ? null : sun })
              }
            >
              <Icon name={SUN_ICONS[sun]} size={26} color="primary" />
            </PictureTile>
          ))}
        </ChipGroup>
      </Field>
      <Card isList>
        {TOGGLE_FILTERS.map((name) => (
          <SwitchRow
            key={name}
            icon={TOGGLE_FILTER_ICONS[name]}
            title={t(`catalog.filters.${name}`)}
            subtitle={hints[name]}
            value={filters[name] ?? false}
            onChange={(isOn) => onChange({ ...filters, [name]: isOn })}
          />
        ))}
      </Card>
    </BottomSheet>
  );
}
