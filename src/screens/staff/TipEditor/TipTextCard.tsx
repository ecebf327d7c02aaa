import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { BilingualFields } from "@/components/staff/BilingualFields";
import { AppText, Rayhan } from "@/components/ui";
import { MAX_TIP_LENGTH } from "@gharsa/domain";

import { useStyles } from "./styles";

/** The tip's texts, on a card in the colours that Garden shows them in. */
export function TipTextCard(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.textCard}>
      <View style={styles.header}>
        <Rayhan size={60} />
        <View style={styles.headerTexts}>
          <AppText role="heading" variant="subheading" color="warning">
            {t("garden.tipTitle")}
          </AppText>
          <AppText variant="caption">{t("editor.tips.textHint")}</AppText>
        </View>
      </View>
      <BilingualFields
        names={{ en: "textEn", ar: "textAr" }}
        labels={{
          en: t("editor.fields.textEn"),
          ar: t("editor.fields.textAr"),
        }}
        lengthLimit={MAX_TIP_LENGTH}
        isMultiline
      />
    </View>
  );
}
