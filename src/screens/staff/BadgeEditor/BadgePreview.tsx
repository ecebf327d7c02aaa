import type { ReactNode } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { BadgeArtwork } from "@/components/achievements/BadgeArtwork";
import { Card, ListRow } from "@/components/ui";
import { formatBadgeGoal } from "@/helpers/achievements/formatAchievements";
import { useLanguage } from "@/hooks/ui/useLanguage";
import {
  type BadgeFormInput,
  badgeFormSchema,
  getLocalizedField,
} from "@gharsa/domain";

export function BadgePreview(): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<BadgeFormInput>();
  const [titleAr, titleEn, rule, thresholdText, artwork] = useWatch({
    control,
    name: ["titleAr", "titleEn", "rule", "threshold", "artwork"],
  });
  const title = getLocalizedField({ titleAr, titleEn }, "title", useLanguage());
  const threshold =
    badgeFormSchema.shape.threshold.safeParse(thresholdText).data;

  return (
    <Card isList>
      <ListRow
        leading={<BadgeArtwork artwork={artwork} size={72} />}
        title={title || t("editor.untitled")}
        subtitle={
          threshold ? formatBadgeGoal(t, { rule, threshold }) : undefined
        }
      />
    </Card>
  );
}
