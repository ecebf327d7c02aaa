import type { FlashListRef, ListRenderItemInfo } from "@shopify/flash-list";
import { type ReactElement, type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";

import { CommentCard } from "@/components/community/CommentCard";
import { PostCard } from "@/components/community/PostCard";
import { AppText, QueryList, SkeletonList, StatusView } from "@/components/ui";
import type { FeedPost, WithAuthor } from "@/helpers/community/types";
import { useUnblockedItems } from "@/hooks/community/useUnblockedItems";
import { useGetCommentsInfiniteQuery } from "@/store/community/postApi";
import type { PostComment } from "@gharsa/domain";

import { CommentComposer } from "./CommentComposer";
import { styles } from "./styles";

const SKELETON_HEIGHTS = [94, 94];
/** Keeps the heading and the end of the post in view. */
const NEWEST_COMMENT_TOP_MARGIN = 120;

interface PostThreadProps {
  post: FeedPost;
  onRefresh: () => Promise<unknown>;
  onDeleted: () => void;
}

function renderComment({
  item,
}: ListRenderItemInfo<WithAuthor<PostComment>>): ReactElement {
  return <CommentCard comment={item} />;
}

export function PostThread({
  post,
  onRefresh,
  onDeleted,
}: PostThreadProps): ReactNode {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const listRef = useRef<FlashListRef<WithAuthor<PostComment>>>(null);
  const { query, items } = useUnblockedItems(
    useGetCommentsInfiniteQuery(post.id)
  );

  function scrollToNewestComment(): void {
    listRef.current?.scrollToOffset({
      offset: listRef.current.getFirstItemOffset() - NEWEST_COMMENT_TOP_MARGIN,
      animated: true,
    });
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.thread}>
      <QueryList
        ref={listRef}
        query={{
          ...query,
          refetch: () => Promise.all([query.refetch(), onRefresh()]),
        }}
        items={items}
        keyExtractor={({ id }) => id}
        renderItem={renderComment}
        skeleton={<SkeletonList heights={SKELETON_HEIGHTS} />}
        header={
          <>
            <PostCard
              post={post}
              onOpenComments={() => inputRef.current?.focus()}
              onDeleted={onDeleted}
            />
            <AppText role="heading" variant="subheading">
              {t("community.comment.title")}
            </AppText>
          </>
        }
        emptyState={
          <StatusView
            size="compact"
            title={t("community.comment.emptyTitle")}
            message={
              post.hidden ? undefined : t("community.comment.emptyMessage")
            }
          />
        }
      />
      {!post.hidden && (
        <CommentComposer
          postId={post.id}
          inputRef={inputRef}
          onSent={scrollToNewestComment}
        />
      )}
    </KeyboardAvoidingView>
  );
}
