import { Fragment, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { AppPressable, AppText, Icon, Notice } from "@/components/ui";
import type { Diagnosis } from "@gharsa/domain";

import { ConfidenceBar } from "../ConfidenceBar";

import { useStyles } from "./styles";
import { Treatment } from "./Treatment";

/** The first of `diagnoses` in full, and the others as rows that expand. */
export function DiagnosisDetails({
  diagnoses,
}: {
  diagnoses: Diagnosis[];
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [expandedId, setExpandedId] = useState<string | null>(null);
  const [bestDiagnosis, ...alternatives] = diagnoses;
  if (!bestDiagnosis) return null;

  return (
    <>
      <ConfidenceBar
        label={t("assistant.diagnosis.confidence")}
        confidence={bestDiagnosis.confidence}
      />
      <Treatment diagnosis={bestDiagnosis} />
      {alternatives.length > 0 && (
        <AppText role="heading" variant="labelStrong">
          {t("assistant.diagnosis.alternatives")}
        </AppText>
      )}
      {alternatives.map((diagnosis) => {
        const isExpanded = diagnosis.problemId === expandedId;
        return (
          <Fragment key={diagnosis.problemId}>
            <AppPressable
              aria-expanded={isExpanded}
              onPress={() =>
                setExpandedId(isExpanded ? null : diagnosis.problemId)
              }
              style={styles.alternative}
            >
              <ConfidenceBar
                label={diagnosis.name}
                confidence={diagnosis.confidence}
              />
              <Icon
                name={isExpanded ? "chevron-up" : "chevron-down"}
                size={18}
                color="textSecondary"
              />
            </AppPressable>
            {isExpanded && <Treatment diagnosis={diagnosis} />}
          </Fragment>
        );
      })}
      <Notice message={t("assistant.diagnosis.note")} />
    </>
  );
}
