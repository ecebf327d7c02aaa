import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Field, Notice, RadioList } from "@/components/ui";
import { formatChallengeSummary } from "@/helpers/achievements/formatAchievements";
import { useOpenChallenges } from "@/hooks/achievements/useOpenChallenges";
import { useLanguage } from "@/hooks/ui/useLanguage";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectNow } from "@/store/device/deviceSlice";
import { getLocalizedField } from "@gharsa/domain";

import { QueryErrorNotice } from "../QueryErrorNotice";

interface ChallengePickerProps {
  /** A challenge's id, or null for none. */
  value: string | null;
  onChange: (challengeId: string | null) => void;
}

/** A labelled field. Renders nothing while there is nothing to choose. */
export function ChallengePicker({
  value,
  onChange,
}: ChallengePickerProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const now = useAppSelector(selectNow);
  const { query, challenges } = useOpenChallenges("active");
  const label = t("achievements.challenges.picker.label");

  if (!challenges) {
    return query.error ? (
      <QueryErrorNotice
        query={query}
        message={t("achievements.challenges.picker.loadError")}
      />
    ) : null;
  }

  const isClosed = value !== null && !challenges.some(({ id }) => id === value);
  const options = challenges.map((challenge) => ({
    value: challenge.id,
    label: getLocalizedField(challenge, "title", language),
    hint: formatChallengeSummary(t, challenge, now),
  }));

  return (
    <>
      {isClosed && (
        <Notice
          tone="warning"
          message={t("achievements.challenges.picker.closed")}
          action={{
            label: t("achievements.challenges.picker.remove"),
            onPress: () => onChange(null),
          }}
        />
      )}
      {options.length > 0 && (
        <Field label={label} annotation={t("common.optional")}>
          <RadioList
            label={label}
            options={[
              { value: null, label: t("achievements.challenges.picker.none") },
              ...options,
            ]}
            value={value}
            onChange={onChange}
          />
        </Field>
      )}
    </>
  );
}
