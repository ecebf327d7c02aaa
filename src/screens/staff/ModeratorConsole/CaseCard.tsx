import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { GardenerLabel } from "@/components/community/GardenerLink";
import { Card, DirectionalText, Notice } from "@/components/ui";
import { getGardenerName } from "@/helpers/community/getGardenerName";
import type { QueueCase } from "@/helpers/community/types";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectAccount } from "@/store/profile/profileSlice";

import { CaseActions } from "./CaseActions";
import { CasePhotos } from "./CasePhotos";
import { CaseReasons } from "./CaseReasons";
import { ReportedAnswer } from "./ReportedAnswer";
import { useStyles } from "./styles";
import { SuspendButton } from "./SuspendButton";

export function CaseCard({ queueCase }: { queueCase: QueueCase }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const {
    target,
    author,
    moderator,
    photos,
    text,
    createdAt,
    isAuthorSuspended,
  } = queueCase;
  const isAnswer = target.type === "assistantAnswer";
  const isOwn = useAppSelector(selectAccount).uid === author.id && !isAnswer;
  const moderatorName = moderator
    ? getGardenerName(t, moderator)
    : t("community.moderation.formerModerator");

  return (
    <Card style={styles.card}>
      <CaseReasons queueCase={queueCase} />
      <View style={styles.body}>
        {isAnswer ? (
          <ReportedAnswer queueCase={queueCase} />
        ) : (
          <>
            <View style={styles.wrappingRow}>
              <View style={styles.author}>
                <GardenerLabel gardener={author} instant={createdAt} />
              </View>
              {!isAuthorSuspended && !isOwn && (
                <SuspendButton author={author} />
              )}
            </View>
            {text !== "" && <DirectionalText>{text}</DirectionalText>}
          </>
        )}
        {photos.length > 0 && <CasePhotos photos={photos} />}
        {queueCase.hidden && (
          <Notice
            icon="eye-off"
            message={
              queueCase.status === "open"
                ? t("community.moderation.autoHidden")
                : t("community.moderation.hiddenBy", { name: moderatorName })
            }
          />
        )}
        {!isAnswer && isAuthorSuspended && (
          <Notice icon="ban" message={t("community.moderation.suspendedTag")} />
        )}
        {isOwn ? (
          <Notice message={t("community.moderation.ownContent")} />
        ) : (
          <CaseActions queueCase={queueCase} />
        )}
      </View>
    </Card>
  );
}
