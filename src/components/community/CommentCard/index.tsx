import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { DirectionalText, Card, Notice } from "@/components/ui";
import type { WithAuthor } from "@/helpers/community/types";
import { useAppDispatch } from "@/hooks/useAppStore";
import { deleteComment } from "@/store/community/postThunks";
import type { PostComment } from "@gharsa/domain";

import { ContentHeader } from "../ContentHeader";

import { styles } from "./styles";

export function CommentCard({
  comment,
}: {
  comment: WithAuthor<PostComment>;
}): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  return (
    <Card style={styles.card}>
      <ContentHeader
        content={comment}
        target={{
          type: "comment",
          postId: comment.postId,
          commentId: comment.id,
        }}
        onDelete={() => dispatch(deleteComment(comment))}
      />
      <View style={styles.body}>
        <DirectionalText selectable>{comment.text}</DirectionalText>
        {comment.hidden && (
          <Notice
            tone="warning"
            icon="eye-off"
            message={t("community.post.hidden")}
          />
        )}
      </View>
    </Card>
  );
}
