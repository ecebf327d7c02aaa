import { Image } from "expo-image";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { PhotoAlternatives } from "@/components/assistant/PhotoAlternatives";
import { AppText, Card, ListRow } from "@/components/ui";
import { SYMPTOM_PICTURES } from "@assets/symptoms";

import { useStyles } from "./styles";

interface HintProps {
  onPickSymptoms: () => void;
}

export function UnavailableHint({ onPickSymptoms }: HintProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Card>
      <AppText variant="bodySmall">
        {t("assistant.alternatives.message")}
      </AppText>
      <PhotoAlternatives onPickSymptoms={onPickSymptoms} />
    </Card>
  );
}

export function SymptomPickerHint({ onPickSymptoms }: HintProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Card isList>
      <ListRow
        leading={
          <Image
            aria-hidden
            source={SYMPTOM_PICTURES["leaves-darkSpots"]}
            style={styles.hintPicture}
          />
        }
        title={t("assistant.picker.open")}
        subtitle={t("assistant.picker.openHint")}
        onPress={onPickSymptoms}
      />
    </Card>
  );
}
