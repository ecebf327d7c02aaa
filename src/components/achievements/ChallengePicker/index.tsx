import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppPressable, Field, Icon, Notice } from "@/components/ui";
import { formatChallengeSummary } from "@/helpers/achievements/formatAchievements";
import { useOpenChallenges } from "@/hooks/achievements/useOpenChallenges";
import { useLanguage } from "@/hooks/ui/useLanguage";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectNow } from "@/store/device/deviceSlice";
import { getLocalizedField } from "@gharsa/domain";

import { ChallengeLabel } from "../ChallengeLabel";
import { QueryErrorNotice } from "../QueryErrorNotice";

import { useStyles } from "./styles";

interface ChallengePickerProps {
  /** A challenge's id, or null for none. */
  value: string | null;
  onChange: (challengeId: string | null) => void;
}

/** Selects at most one active challenge. Renders nothing if there is none. */
export function ChallengePicker({
  value,
  onChange,
}: ChallengePickerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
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
      {challenges.length > 0 && (
        <Field label={label} annotation={t("common.optional")}>
          {challenges.map((challenge) => {
            const isSelected = challenge.id === value;
            return (
              <AppPressable
                key={challenge.id}
                role="checkbox"
                aria-checked={isSelected}
                onPress={() => onChange(isSelected ? null : challenge.id)}
                style={[styles.option, isSelected && styles.selected]}
              >
                <ChallengeLabel
                  cover={challenge.cover}
                  title={getLocalizedField(challenge, "title", language)}
                  subtitle={formatChallengeSummary(t, challenge, now)}
                />
                <Icon
                  name={isSelected ? "checkmark-circle" : "ellipse-outline"}
                  size={26}
                  color={isSelected ? "primary" : "outline"}
                />
              </AppPressable>
            );
          })}
        </Field>
      )}
    </>
  );
}
