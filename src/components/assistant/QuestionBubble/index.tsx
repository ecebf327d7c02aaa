import { Image } from "expo-image";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PhotoThumbnail } from "@/components/photos/PhotoThumbnail";
import { DirectionalText, AppText, Tag } from "@/components/ui";
import { useLanguage } from "@/hooks/ui/useLanguage";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectCatalogPlantsById } from "@/store/catalog/catalogSlice";
import { SYMPTOM_PICTURES } from "@assets/symptoms";
import { getInlinePlantName, type SymptomSelection } from "@gharsa/domain";

import { useStyles } from "./styles";

const PHOTO_SIZE = 132;

interface QuestionBubbleProps {
  text: string | null;
  photoUri: string | undefined;
  symptoms?: SymptomSelection | null;
  catalogPlantId?: string | null;
}

/** What the gardener sent: a text, a photo or picked symptoms. */
export function QuestionBubble({
  text,
  photoUri,
  symptoms,
  catalogPlantId,
}: QuestionBubbleProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const plant = useAppSelector(selectCatalogPlantsById).get(
    catalogPlantId ?? ""
  );

  function renderChoice(pictureName: string, label: string): ReactNode {
    return (
      <View key={pictureName} style={styles.choice}>
        <View aria-hidden style={styles.pictureFrame}>
          <Image
            source={SYMPTOM_PICTURES[pictureName]}
            style={styles.picture}
          />
        </View>
        <AppText variant="label" color="onHero" style={styles.choiceLabel}>
          {label}
        </AppText>
      </View>
    );
  }

  return (
    <View style={styles.question}>
      {plant && (
        <View>
          <Tag
            tone="primary"
            icon="leaf-outline"
            label={t("assistant.aboutPlant", {
              name: getInlinePlantName(plant, language),
            })}
          />
        </View>
      )}
      {photoUri ? (
        <View accessible role="img" aria-label={t("assistant.yourPhoto")}>
          <PhotoThumbnail key={photoUri} uri={photoUri} width={PHOTO_SIZE} />
        </View>
      ) : null}
      {text ? (
        <View style={styles.bubble}>
          <DirectionalText color="onHero" selectable>
            {text}
          </DirectionalText>
        </View>
      ) : null}
      {symptoms && (
        <View style={styles.bubble}>
          {symptoms.signs.map(({ part, symptom }) =>
            renderChoice(
              `${part}-${symptom}`,
              t("assistant.picker.sign", {
                part: t(`assistant.parts.${part}`),
                symptom: t(`assistant.symptoms.${symptom}`),
              })
            )
          )}
          {symptoms.soil &&
            renderChoice(
              `soil-${symptoms.soil}`,
              t(`assistant.soil.${symptoms.soil}`)
            )}
        </View>
      )}
    </View>
  );
}
