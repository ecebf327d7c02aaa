import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { GardenerLabel } from "@/components/community/GardenerLink";
import { PostPhotos } from "@/components/community/PostPhotos";
import { REPORT_REASON_ICONS } from "@/components/community/ReportForm";
import { UserText } from "@/components/community/UserText";
import { AppText, Card, ChipGroup, Notice, Tag } from "@/components/ui";
import { getGardenerName } from "@/helpers/community/getGardenerName";
import type { QueueCase } from "@/helpers/community/types";
import { countReports, REPORT_REASONS } from "@gharsa/domain";

import { CaseActions } from "./CaseActions";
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
    questionText,
    reasonCounts,
  } = queueCase;
  const isAnswer = target.type === "assistantAnswer";
  // The gardener who reported an answer stays unnamed, as every reporter does.
  const shownAuthor = isAnswer
    ? {
        id: "",
        displayName: t("community.moderation.assistantName"),
        avatarUrl: null,
      }
    : author;

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <GardenerLabel gardener={shownAuthor} instant={queueCase.createdAt} />
        <View>
          <Tag label={t(`community.moderation.targets.${target.type}`)} />
        </View>
      </View>
      {photos.length > 0 && <PostPhotos photos={photos} />}
      <View style={styles.body}>
        {questionText !== null && (
          <View style={styles.question}>
            <AppText variant="caption" color="textSecondary">
              {t("community.moderation.question")}
            </AppText>
            <UserText text={questionText} variant="bodySmall" />
          </View>
        )}
        {text !== "" && <UserText text={text} />}
        <View style={styles.reasons}>
          <AppText variant="labelStrong">
            {t("community.moderation.reportCount", {
              count: countReports(queueCase),
            })}
          </AppText>
          <ChipGroup>
            {REPORT_REASONS.filter((reason) => reasonCounts[reason]).map(
              (reason) => (
                <Tag
                  key={reason}
                  tone="warning"
                  icon={REPORT_REASON_ICONS[reason]}
                  label={`${t(`community.report.reasons.${reason}`)} (${reasonCounts[reason]})`}
                />
              )
            )}
          </ChipGroup>
        </View>
        {queueCase.hidden && (
          <Notice
            icon="eye-off"
            message={
              queueCase.status === "open"
                ? t("community.moderation.autoHidden")
                : t("community.moderation.hiddenBy", {
                    name: moderator
                      ? getGardenerName(t, moderator)
                      : t("community.moderation.formerModerator"),
                  })
            }
          />
        )}
        <CaseActions queueCase={queueCase} />
        {!isAnswer && (
          <SuspendButton
            author={author}
            isSuspended={queueCase.isAuthorSuspended}
          />
        )}
      </View>
    </Card>
  );
}
