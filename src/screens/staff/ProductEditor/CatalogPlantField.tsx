import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PlantPicture } from "@/components/catalog/PlantPicture";
import { PlantSearch } from "@/components/staff/PlantSearch";
import { Field, IconButton, ListRow } from "@/components/ui";
import { useLanguage } from "@/hooks/ui/useLanguage";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectCatalogPlantsById } from "@/store/catalog/catalogSlice";
import { getLocalizedField } from "@gharsa/domain";

import { useStyles } from "./styles";

interface CatalogPlantFieldProps {
  plantId: string | null;
  onChange: (plantId: string | null) => void;
}

export function CatalogPlantField({
  plantId,
  onChange,
}: CatalogPlantFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const plant = useAppSelector(selectCatalogPlantsById).get(plantId ?? "");
  const label = t("shop.console.fields.catalogPlantId");

  if (plant) {
    return (
      <Field label={label}>
        <View style={styles.linkedPlant}>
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
        </View>
      </Field>
    );
  }
  return (
    <Field
      label={label}
      annotation={t("common.optional")}
      hint={t("shop.console.product.plantHint")}
    >
      <PlantSearch
        label={t("shop.console.product.plantSearch")}
        onSelect={onChange}
      />
    </Field>
  );
}
