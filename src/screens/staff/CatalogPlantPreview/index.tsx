import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { CatalogPlantBody } from "@/components/catalog/CatalogPlantBody";
import { PlantGallery } from "@/components/catalog/PlantGallery";
import { HeroScreen } from "@/components/navigation/HeroScreen";
import type { MainScreenProps } from "@/components/navigation/types";
import { Button } from "@/components/ui";
import { useLanguage } from "@/hooks/ui/useLanguage";
import { getLocalizedField } from "@gharsa/domain";

export function CatalogPlantPreviewScreen({
  navigation,
  route: {
    params: { plant },
  },
}: MainScreenProps<"CatalogPlantPreview">): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();

  return (
    <HeroScreen
      hero={<PlantGallery plant={plant} />}
      title={getLocalizedField(plant, "name", language)}
      footer={
        <Button
          variant="secondary"
          icon="create-outline"
          label={t("editor.plants.closePreview")}
          onPress={navigation.goBack}
        />
      }
    >
      <CatalogPlantBody plant={plant} isPreview />
    </HeroScreen>
  );
}
