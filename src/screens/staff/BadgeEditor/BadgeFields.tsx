import type { ReactNode } from "react";
import { useController, useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { BadgeArtwork } from "@/components/achievements/BadgeArtwork";
import { NumberField } from "@/components/editor/NumberField";
import { BilingualFields } from "@/components/staff/BilingualFields";
import { ChoiceField, FieldCard, PictureChoice } from "@/components/ui";
import {
  BADGE_ARTWORKS,
  BADGE_RULES,
  type BadgeFormInput,
  MAX_BADGE_TITLE_LENGTH,
} from "@gharsa/domain";

import { BadgePreview } from "./BadgePreview";

export function BadgeFields(): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<BadgeFormInput>();
  const { field: rule } = useController({ control, name: "rule" });
  const { field: artwork } = useController({ control, name: "artwork" });

  return (
    <>
      <BadgePreview />
      <FieldCard
        icon="ribbon-outline"
        title={t("editor.badges.sections.titles")}
      >
        <BilingualFields
          names={{ en: "titleEn", ar: "titleAr" }}
          labels={{
            en: t("editor.fields.titleEn"),
            ar: t("editor.fields.titleAr"),
          }}
          lengthLimit={MAX_BADGE_TITLE_LENGTH}
        />
      </FieldCard>
      <FieldCard icon="flag-outline" title={t("editor.badges.sections.goal")}>
        <ChoiceField
          label={t("editor.fields.rule")}
          options={BADGE_RULES.map((value) => ({
            value,
            label: t(`editor.badges.rules.${value}`),
          }))}
          value={rule.value}
          onChange={rule.onChange}
        />
        <NumberField name="threshold" hint={t("editor.badges.thresholdHint")} />
      </FieldCard>
      <PictureChoice
        label={t("editor.fields.artwork")}
        options={BADGE_ARTWORKS.map((value) => ({
          value,
          label: t(`editor.badges.artworks.${value}`),
          artwork: <BadgeArtwork artwork={value} size={64} />,
        }))}
        value={artwork.value}
        onChange={artwork.onChange}
      />
    </>
  );
}
