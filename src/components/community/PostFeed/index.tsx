import { useNavigation } from "@react-navigation/native";
import type { ListRenderItemInfo } from "@shopify/flash-list";
import type { ReactElement, ReactNode } from "react";

import { QueryList } from "@/components/ui";
import type { FeedPost } from "@/helpers/community/types";
import { type FeedSource, usePostFeed } from "@/hooks/community/usePostFeed";
import { useAppDispatch } from "@/hooks/useAppStore";
import { cachePost } from "@/store/community/postThunks";

import { PostCard } from "../PostCard";
import { PostSkeleton } from "../PostSkeleton";

interface PostFeedProps {
  source: FeedSource;
  header?: ReactNode;
  emptyState: ReactNode;
  /** Reloads what `header` shows, when the feed is pulled down. */
  onRefresh?: () => unknown;
}

function FeedItem({ post }: { post: FeedPost }): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();

  function openPost(): void {
    dispatch(cachePost(post));
    navigation.navigate("PostDetail", { postId: post.id });
  }

  return <PostCard isPreview post={post} onOpenComments={openPost} />;
}

function renderPost({ item }: ListRenderItemInfo<FeedPost>): ReactElement {
  return <FeedItem post={item} />;
}

/** A screen's scrolling list of posts. Change its `key` together with `source`. */
export function PostFeed({
  source,
  header,
  emptyState,
  onRefresh,
}: PostFeedProps): ReactNode {
  const { query, items } = usePostFeed(source);

  return (
    <QueryList
      query={{
        ...query,
        refetch: () => Promise.all([query.refetch(), onRefresh?.()]),
      }}
      items={items}
      header={header}
      emptyState={emptyState}
      skeleton={<PostSkeleton />}
      keyExtractor={({ id }) => id}
      renderItem={renderPost}
    />
  );
}
