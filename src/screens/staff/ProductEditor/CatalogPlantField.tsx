import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { PlantPicture } from "@/components/catalog/PlantPicture";
import {
  Card,
  Chip,
  ChipRow,
  Field,
  IconButton,
  ListRow,
  SearchField,
} from "@/components/ui";
import { useCatalogSearch } from "@/hooks/catalog/useCatalogSearch";
import { useLanguage } from "@/hooks/ui/useLanguage";
import { useSearchQuery } from "@/hooks/ui/useSearchQuery";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectCatalogPlantsById } from "@/store/catalog/catalogSlice";
import { getLocalizedField } from "@gharsa/domain";

const MAX_SUGGESTIONS = 6;

interface CatalogPlantFieldProps {
  plantId: string | null;
  onChange: (plantId: string | null) => void;
}

export function CatalogPlantField({
  plantId,
  onChange,
}: CatalogPlantFieldProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { text, query, setText } = useSearchQuery();
  const matches = useCatalogSearch(query).slice(0, MAX_SUGGESTIONS);
  const plant = useAppSelector(selectCatalogPlantsById).get(plantId ?? "");
  const label = t("shop.console.product.plant");

  if (plant) {
    return (
      <Field label={label}>
        <Card isList>
          <ListRow
            leading={<PlantPicture catalogPlant={plant} size={56} />}
            title={getLocalizedField(plant, "name", language)}
            subtitle={plant.scientificName}
            trailing={
              <IconButton
                icon="close"
                variant="plain"
                label={t("shop.console.product.unlinkPlant")}
                onPress={() => onChange(null)}
              />
            }
          />
        </Card>
      </Field>
    );
  }
  return (
    <Field
      label={label}
      annotation={t("common.optional")}
      hint={
        matches.length > 0
          ? t("shop.console.product.plantHint")
          : t("shop.noResults.message")
      }
    >
      <SearchField
        label={t("shop.console.product.plantSearch")}
        value={text}
        onChangeText={setText}
      />
      {query !== "" && (
        <ChipRow>
          {matches.map((match) => (
            <Chip
              key={match.id}
              role="radio"
              label={getLocalizedField(match, "name", language)}
              isSelected={false}
              onPress={() => onChange(match.id)}
            />
          ))}
        </ChipRow>
      )}
    </Field>
  );
}
