import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Card, ListRow } from "@/components/ui";
import { getInlinePlantName } from "@/helpers/assistant/getInlinePlantName";
import { useLanguage } from "@/hooks/ui/useLanguage";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectGrownCatalogPlants } from "@/store/assistant/assistantSelectors";

interface SuggestedQuestionsProps {
  onAsk: (question: string) => void;
}

export function SuggestedQuestions({
  onAsk,
}: SuggestedQuestionsProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [plant] = useAppSelector(selectGrownCatalogPlants);

  function getRowProps(question: string): {
    title: string;
    onPress: () => void;
  } {
    return { title: question, onPress: () => onAsk(question) };
  }

  return (
    <Card isList>
      {plant ? (
        <>
          <ListRow
            icon="water-outline"
            tone="water"
            {...getRowProps(t("assistant.suggestions.dueToday"))}
          />
          <ListRow
            icon="sunny-outline"
            tone="warning"
            {...getRowProps(
              t("assistant.suggestions.plantLight", {
                name: getInlinePlantName(plant, language),
              })
            )}
          />
        </>
      ) : (
        <>
          <ListRow
            icon="leaf-outline"
            {...getRowProps(t("assistant.suggestions.beginner"))}
          />
          <ListRow
            icon="sunny-outline"
            tone="warning"
            {...getRowProps(t("assistant.suggestions.heatWave"))}
          />
        </>
      )}
      <ListRow
        icon="calendar-outline"
        {...getRowProps(t("assistant.suggestions.sowing"))}
      />
    </Card>
  );
}
