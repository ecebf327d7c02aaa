import type { ReactNode } from "react";
import { type Control, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ChallengePoster } from "@/components/achievements/ChallengePoster";
import { useLanguage } from "@/hooks/ui/useLanguage";
import {
  type ChallengeFormInput,
  type ChallengeFormValues,
  cleanText,
} from "@gharsa/domain";

interface ChallengePreviewProps {
  control: Control<ChallengeFormInput, unknown, ChallengeFormValues>;
}

/** The form's values as gardeners will see them, in the app's language. */
export function ChallengePreview({
  control,
}: ChallengePreviewProps): ReactNode {
  const { t } = useTranslation();
  const titleName = useLanguage() === "ar" ? "titleAr" : "titleEn";
  const [cover, title, firstDate, lastDate] = useWatch({
    control,
    name: ["cover", titleName, "firstDate", "lastDate"],
  });

  return (
    <ChallengePoster
      cover={cover}
      title={cleanText(title) || t("achievements.editor.untitled")}
      dates={{ firstDate, lastDate }}
    />
  );
}
