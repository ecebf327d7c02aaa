import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, Notice, showToast } from "@/components/ui";
import { useRequestId } from "@/hooks/community/useRequestId";
import { useAsyncAction } from "@/hooks/ui/useAsyncAction";
import { useResolveReportsMutation } from "@/store/community/moderationApi";
import type { ModerationCase, ReportResolution } from "@gharsa/domain";

import { useStyles } from "./styles";

const RESOLUTIONS_BY_CHOICE = {
  dismiss: "dismiss",
  markReviewed: "dismiss",
  restore: "restore",
  hide: "hide",
  keepHidden: "hide",
} as const;

function listChoices({
  target,
  status,
  hidden,
}: ModerationCase): (keyof typeof RESOLUTIONS_BY_CHOICE)[] {
  if (target.type === "assistantAnswer") return ["markReviewed"];
  if (status === "actioned") return ["restore"];
  return hidden ? ["restore", "keepHidden"] : ["dismiss", "hide"];
}

export function CaseActions({
  queueCase,
}: {
  queueCase: ModerationCase;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const sendWithRequestId = useRequestId();
  const [resolveReports, { originalArgs }] = useResolveReportsMutation();

  const { runAction, isRunning, errorMessage } = useAsyncAction(
    async (resolution: ReportResolution) => {
      await sendWithRequestId(resolution, (actionId) =>
        resolveReports({ actionId, caseId: queueCase.id, resolution }).unwrap()
      );
      await showToast({
        message: t(`community.moderation.resolved.${resolution}`),
      });
    }
  );

  return (
    <>
      {errorMessage && <Notice tone="error" message={errorMessage} />}
      <View style={styles.actions}>
        {listChoices(queueCase).map((choice) => {
          const resolution = RESOLUTIONS_BY_CHOICE[choice];
          return (
            <Button
              key={choice}
              size="compact"
              variant={resolution === "hide" ? "destructive" : "secondary"}
              label={t(`community.moderation.${choice}`)}
              isLoading={isRunning && originalArgs?.resolution === resolution}
              onPress={() => runAction(resolution)}
              style={styles.action}
            />
          );
        })}
      </View>
    </>
  );
}
