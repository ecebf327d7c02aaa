import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, Notice, showToast } from "@/components/ui";
import { useRequestId } from "@/hooks/community/useRequestId";
import { useAsyncAction } from "@/hooks/ui/useAsyncAction";
import { useAppDispatch } from "@/hooks/useAppStore";
import { resolveReports } from "@/store/community/moderationThunks";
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
  const dispatch = useAppDispatch();
  const [sentResolution, setSentResolution] = useState<ReportResolution>();

  const { runAction, isRunning, errorMessage } = useAsyncAction(
    async (resolution: ReportResolution) => {
      setSentResolution(resolution);
      await sendWithRequestId(resolution, (actionId) =>
        dispatch(resolveReports({ actionId, caseId: queueCase.id, resolution }))
      );
      await showToast({
        message: t(`community.moderation.resolved.${resolution}`),
      });
    }
  );

  return (
    <>
      {errorMessage && <Notice tone="error" message={errorMessage} />}
      <View style={styles.row}>
        {listChoices(queueCase).map((choice) => {
          const resolution = RESOLUTIONS_BY_CHOICE[choice];
          return (
            <Button
              key={choice}
              size="compact"
              variant={resolution === "hide" ? "destructive" : "secondary"}
              label={t(`community.moderation.${choice}`)}
              isLoading={isRunning && sentResolution === resolution}
              onPress={() => runAction(resolution)}
              style={styles.fill}
            />
          );
        })}
      </View>
    </>
  );
}
