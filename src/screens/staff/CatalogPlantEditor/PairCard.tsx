import { type ReactNode, useState } from "react";
import { useController, useFormContext, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PlantPicture } from "@/components/catalog/PlantPicture";
import { RELATION_STYLES } from "@/components/catalog/relationStyles";
import { BilingualFields } from "@/components/staff/BilingualFields";
import {
  AppPressable,
  AppText,
  Button,
  Card,
  ChipGroup,
  Icon,
  SegmentedControl,
  Tag,
} from "@/components/ui";
import { getBilingualLabels } from "@/helpers/editor/getBilingualLabels";
import { useLanguage } from "@/hooks/ui/useLanguage";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectCatalogPlantsById } from "@/store/catalog/catalogSlice";
import {
  type CatalogPlantFormInput,
  getLocalizedField,
  MAX_PARAGRAPH_LENGTH,
  PAIR_RELATIONS,
} from "@gharsa/domain";

import { styles } from "./styles";

interface PairCardProps {
  index: number;
  neighborId: string;
  isInitiallyExpanded: boolean;
  onRemove: () => void;
}

export function PairCard({
  index,
  neighborId,
  isInitiallyExpanded,
  onRemove,
}: PairCardProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { control } = useFormContext<CatalogPlantFormInput>();
  const { errors } = useFormState({ control });
  const { field: relation } = useController({
    control,
    name: `pairs.${index}.relation`,
  });
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  // An interrupted pull can store a plant before its neighbours.
  const neighbor = useAppSelector(selectCatalogPlantsById).get(neighborId);
  const name = neighbor
    ? getLocalizedField(neighbor, "name", language)
    : t("editor.unknownPlant");

  return (
    <Card>
      <AppPressable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.cardHeader}
      >
        {neighbor && <PlantPicture catalogPlant={neighbor} size={56} />}
        <View style={styles.cardTitle}>
          <AppText variant="bodyStrong">{name}</AppText>
          <ChipGroup>
            {errors.pairs?.[index] ? (
              <Tag
                tone="error"
                icon="alert-circle"
                label={t("editor.invalidSection")}
              />
            ) : (
              <Tag
                {...RELATION_STYLES[relation.value]}
                label={t(`editor.pairs.${relation.value}`)}
              />
            )}
          </ChipGroup>
        </View>
        <Icon
          name={isExpanded ? "chevron-up" : "chevron-down"}
          size={18}
          color="textSecondary"
        />
      </AppPressable>
      {isExpanded && (
        <>
          <SegmentedControl
            options={PAIR_RELATIONS.map((value) => ({
              value,
              label: t(`editor.pairs.${value}`),
            }))}
            value={relation.value}
            onChange={relation.onChange}
          />
          <BilingualFields
            names={{
              en: `pairs.${index}.reasonEn`,
              ar: `pairs.${index}.reasonAr`,
            }}
            labels={getBilingualLabels(t, t("editor.pairs.reason"))}
            lengthLimit={MAX_PARAGRAPH_LENGTH}
            isMultiline
          />
          <Button
            variant="destructiveText"
            size="compact"
            icon="trash-outline"
            label={t("editor.pairs.remove", { name })}
            onPress={onRemove}
          />
        </>
      )}
    </Card>
  );
}
