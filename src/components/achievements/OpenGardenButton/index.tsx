import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui";
import { useOpenGarden } from "@/hooks/achievements/useOpenGarden";

/** The action of an empty state that caring for a plant fills. */
export function OpenGardenButton(): ReactNode {
  const { t } = useTranslation();
  const openGarden = useOpenGarden();

  return (
    <Button
      icon="leaf-outline"
      label={t("achievements.openGarden")}
      onPress={openGarden}
    />
  );
}
