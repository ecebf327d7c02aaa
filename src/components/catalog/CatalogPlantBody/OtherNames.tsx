import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Card, ChipGroup, Tag } from "@/components/ui";
import { useLanguage } from "@/hooks/ui/useLanguage";
import type { CatalogPlant } from "@gharsa/domain";

import { SectionHeading } from "../SectionHeading";

/** The synonyms of both languages, the app's language first. */
export function OtherNames({ plant }: { plant: CatalogPlant }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const names =
    language === "ar"
      ? [...plant.synonymsAr, ...plant.synonymsEn]
      : [...plant.synonymsEn, ...plant.synonymsAr];
  if (names.length === 0) return null;

  return (
    <>
      <SectionHeading title={t("catalog.otherNames")} />
      <Card>
        <ChipGroup>
          {names.map((name) => (
            <Tag key={name} size="large" label={name} />
          ))}
        </ChipGroup>
      </Card>
    </>
  );
}
