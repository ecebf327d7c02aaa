import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui";
import type { GardenPlant } from "@/helpers/garden/gardenPlant";
import { usePlantActions } from "@/hooks/garden/usePlantActions";

export function ArchivedNotice({ plant }: { plant: GardenPlant }): ReactNode {
  const { t } = useTranslation();
  const { restorePlant } = usePlantActions(plant);

  return (
    <Notice
      icon="archive-outline"
      message={t("plant.archive.notice")}
      action={{ label: t("plant.restore.action"), onPress: restorePlant }}
    />
  );
}
