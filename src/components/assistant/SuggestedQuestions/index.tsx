import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Card, ListRow } from "@/components/ui";
import { useLanguage } from "@/hooks/ui/useLanguage";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectGrownCatalogPlants } from "@/store/assistant/assistantSelectors";
import { getInlinePlantName } from "@gharsa/domain";

const GENERAL_SUGGESTIONS = [
  { key: "sowing", icon: "calendar-outline", tone: "primary" },
  { key: "heatWave", icon: "thermometer-outline", tone: "warning" },
] as const;
const GARDEN_SUGGESTIONS = [
  { key: "dueToday", icon: "water-outline", tone: "water" },
  { key: "plantLight", icon: "sunny-outline", tone: "warning" },
  ...GENERAL_SUGGESTIONS,
] as const;
const BEGINNER_SUGGESTIONS = [
  { key: "beginner", icon: "leaf-outline", tone: "primary" },
  ...GENERAL_SUGGESTIONS,
] as const;

interface SuggestedQuestionsProps {
  onAsk: (question: string) => void;
}

export function SuggestedQuestions({
  onAsk,
}: SuggestedQuestionsProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [plant] = useAppSelector(selectGrownCatalogPlants);
  const name = plant ? getInlinePlantName(plant, language) : "";

  return (
    <Card isList>
      {(plant ? GARDEN_SUGGESTIONS : BEGINNER_SUGGESTIONS).map(
        ({ key, icon, tone }) => {
          const question = t(`assistant.suggestions.${key}`, { name });
          return (
            <ListRow
              key={key}
              icon={icon}
              tone={tone}
              title={question}
              onPress={() => onAsk(question)}
            />
          );
        }
      )}
    </Card>
  );
}
