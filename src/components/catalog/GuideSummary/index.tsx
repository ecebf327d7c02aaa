import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText, Card } from "@/components/ui";
import { useLanguage } from "@/hooks/ui/useLanguage";
import { type CatalogPlant, getLocalizedField } from "@gharsa/domain";

import { SafetyRow } from "../SafetyRow";

import { styles } from "./styles";

/** Toxicity shares a card with the summary, which names the harmful parts. */
export function GuideSummary({ plant }: { plant: CatalogPlant }): ReactNode {
  const { summary } = getLocalizedField(plant, "guide", useLanguage());

  return (
    <Card>
      <AppText>{summary}</AppText>
      <View style={styles.safetyRows}>
        <SafetyRow plant={plant} subject="people" />
        <SafetyRow plant={plant} subject="pets" />
      </View>
    </Card>
  );
}
