import { type PropsWithChildren, type ReactNode, useState } from "react";
import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  AppPressable,
  Card,
  Icon,
  type IconName,
  ListRow,
} from "@/components/ui";
import type { CatalogPlantFormInput } from "@gharsa/domain";

import { styles } from "./styles";

const SECTION_ICONS = {
  names: "pricetag-outline",
  photos: "images-outline",
  growing: "sunny-outline",
  sowing: "calendar-outline",
  guide: "book-outline",
  neighbors: "heart-outline",
} satisfies Record<string, IconName>;

type Section = keyof typeof SECTION_ICONS;

const SECTION_BY_FIELD: Record<
  Exclude<keyof CatalogPlantFormInput, "published">,
  Section
> = {
  nameAr: "names",
  nameEn: "names",
  scientificName: "names",
  synonymsAr: "names",
  synonymsEn: "names",
  category: "names",
  photos: "photos",
  baseWaterDays: "growing",
  sun: "growing",
  difficulty: "growing",
  minTempC: "growing",
  maxTempC: "growing",
  heatTolerance: "growing",
  saltTolerance: "growing",
  minPotLitres: "growing",
  spacingCm: "growing",
  daysToHarvest: "growing",
  humanToxicity: "growing",
  petToxicity: "growing",
  sowingMonths: "sowing",
  guideAr: "guide",
  guideEn: "guide",
  pairs: "neighbors",
};

/** A collapsible group of fields, whose row shows whether one is invalid. */
export function FormSection({
  section,
  children,
}: PropsWithChildren<{ section: Section }>): ReactNode {
  const { t } = useTranslation();
  const { errors } = useFormState();
  const [isExpanded, setIsExpanded] = useState(false);
  const isInvalid = Object.entries(SECTION_BY_FIELD).some(
    ([field, fieldSection]) => fieldSection === section && errors[field]
  );

  return (
    <>
      <Card isList>
        <AppPressable
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        >
          <ListRow
            icon={isInvalid ? "alert-circle" : SECTION_ICONS[section]}
            tone={isInvalid ? "error" : "primary"}
            title={t(`editor.sections.${section}.title`)}
            subtitle={
              isInvalid
                ? t("editor.invalidSection")
                : t(`editor.sections.${section}.hint`)
            }
            trailing={
              <Icon
                name={isExpanded ? "chevron-up" : "chevron-down"}
                size={18}
                color="textSecondary"
              />
            }
          />
        </AppPressable>
      </Card>
      {isExpanded && <View style={styles.sectionFields}>{children}</View>}
    </>
  );
}
