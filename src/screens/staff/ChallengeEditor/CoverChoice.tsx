import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  ChallengeCover,
  COVER_TINTS,
} from "@/components/achievements/ChallengeCover";
import { AppPressable, Field } from "@/components/ui";
import { useLanguage } from "@/hooks/ui/useLanguage";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectCatalogPlantsById } from "@/store/catalog/catalogSlice";
import { usePalette } from "@/theme";
import {
  CHALLENGE_COVERS,
  type ChallengeCoverName,
  getLocalizedField,
} from "@gharsa/domain";

import { useStyles } from "./styles";

interface CoverChoiceProps {
  value: ChallengeCoverName;
  onChange: (cover: ChallengeCoverName) => void;
}

export function CoverChoice({ value, onChange }: CoverChoiceProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const language = useLanguage();
  const plantsById = useAppSelector(selectCatalogPlantsById);
  const label = t("achievements.editor.cover");

  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} style={styles.covers}>
        {CHALLENGE_COVERS.map((cover) => {
          const plant = plantsById.get(cover);
          return (
            <AppPressable
              key={cover}
              role="radio"
              aria-label={plant && getLocalizedField(plant, "name", language)}
              aria-checked={cover === value}
              onPress={() => onChange(cover)}
              style={[
                styles.cover,
                { backgroundColor: palette[COVER_TINTS[cover]] },
                cover === value && styles.selected,
              ]}
            >
              <ChallengeCover cover={cover} size={58} />
            </AppPressable>
          );
        })}
      </View>
    </Field>
  );
}
