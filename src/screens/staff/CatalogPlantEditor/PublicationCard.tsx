import type { ReactNode } from "react";
import { useController, useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { PlantPicture } from "@/components/catalog/PlantPicture";
import { Card, ListRow, SwitchRow } from "@/components/ui";
import { useLanguage } from "@/hooks/ui/useLanguage";
import { type CatalogPlantFormInput, getLocalizedField } from "@gharsa/domain";

export function PublicationCard({ plantId }: { plantId: string }): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<CatalogPlantFormInput>();
  const [nameAr, nameEn, category] = useWatch({
    control,
    name: ["nameAr", "nameEn", "category"],
  });
  const { field: published } = useController({ control, name: "published" });
  const name = getLocalizedField({ nameAr, nameEn }, "name", useLanguage());

  return (
    <Card isList>
      <ListRow
        leading={
          <PlantPicture catalogPlant={{ id: plantId, category }} size={72} />
        }
        title={name || t("editor.untitled")}
        subtitle={t(`catalog.categories.${category}`)}
      />
      <SwitchRow
        icon={published.value ? "earth-outline" : "eye-off-outline"}
        title={t("editor.fields.published")}
        subtitle={t(
          `editor.plants.${published.value ? "publishedHint" : "unpublishedHint"}`
        )}
        value={published.value}
        onChange={published.onChange}
      />
    </Card>
  );
}
