import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ChallengeTag } from "@/components/achievements/ChallengeTag";
import {
  DirectionalText,
  AppPressable,
  AppText,
  Card,
  Icon,
  Notice,
} from "@/components/ui";
import type { FeedPost } from "@/helpers/community/types";
import { useAppDispatch } from "@/hooks/useAppStore";
import { deletePost } from "@/store/community/postThunks";

import { ContentHeader } from "../ContentHeader";
import { PostPhotos } from "../PostPhotos";

import { LikeButton } from "./LikeButton";
import { styles } from "./styles";

const PREVIEW_LINE_COUNT = 4;

interface PostCardProps {
  post: FeedPost;
  /** Shortens the caption, which then calls `onOpenComments`. */
  isPreview?: boolean;
  onOpenComments: () => void;
  onDeleted?: () => void;
}

export function PostCard({
  post,
  isPreview = false,
  onOpenComments,
  onDeleted,
}: PostCardProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { id, caption, challengeId, commentCount } = post;

  async function deleteShownPost(): Promise<void> {
    await dispatch(deletePost(post));
    onDeleted?.();
  }

  return (
    <Card style={styles.card}>
      <ContentHeader
        content={post}
        target={{ type: "post", postId: id }}
        onDelete={deleteShownPost}
      />
      <PostPhotos key={id} photos={post.photos} />
      {post.hidden ? (
        <View style={styles.hiddenNotice}>
          <Notice
            tone="warning"
            icon="eye-off"
            message={t("community.post.hidden")}
          />
        </View>
      ) : (
        <View style={styles.actions}>
          <LikeButton key={id} post={post} />
          <AppPressable
            aria-label={t("community.post.commentCount", {
              count: commentCount,
            })}
            onPress={onOpenComments}
            style={styles.action}
          >
            <Icon name="chatbubble-outline" size={22} />
            <AppText variant="label">{commentCount}</AppText>
          </AppPressable>
        </View>
      )}
      {caption !== "" &&
        (isPreview ? (
          <AppPressable onPress={onOpenComments} style={styles.section}>
            <DirectionalText numberOfLines={PREVIEW_LINE_COUNT}>
              {caption}
            </DirectionalText>
          </AppPressable>
        ) : (
          <View style={styles.section}>
            <DirectionalText selectable>{caption}</DirectionalText>
          </View>
        ))}
      {challengeId !== null && (
        <View style={styles.section}>
          <ChallengeTag challengeId={challengeId} />
        </View>
      )}
    </Card>
  );
}
