import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { PostSkeleton } from "@/components/community/PostSkeleton";
import { TopBar } from "@/components/navigation/TopBar";
import type { TabStackScreenProps } from "@/components/navigation/types";
import {
  Button,
  QueryFallback,
  Screen,
  ScreenContent,
  StatusView,
} from "@/components/ui";
import { useBlockedIds } from "@/hooks/community/useRelations";
import { useGoBackWhen } from "@/hooks/ui/useGoBackWhen";
import { useGetPostQuery } from "@/store/community/postApi";

import { PostThread } from "./PostThread";

export function PostDetailScreen({
  navigation,
  route,
}: TabStackScreenProps<"PostDetail">): ReactNode {
  const { t } = useTranslation();
  const query = useGetPostQuery(route.params.postId);
  const { data: blockedIds = [] } = useBlockedIds();
  const [isDeleted, setIsDeleted] = useState(false);
  const post = query.currentData;
  const shouldLeave = isDeleted || (!!post && blockedIds.includes(post.userId));
  useGoBackWhen(shouldLeave);

  function renderBody(): ReactNode {
    if (post) {
      return (
        <PostThread
          post={post}
          onRefresh={query.refetch}
          onDeleted={() => setIsDeleted(true)}
        />
      );
    }
    return (
      <ScreenContent>
        {post === null ? (
          <StatusView
            pose="concerned"
            title={t("community.post.unavailableTitle")}
            message={t("errors.contentUnavailable")}
          >
            <Button
              variant="secondary"
              label={t("community.post.leave")}
              onPress={navigation.goBack}
            />
          </StatusView>
        ) : (
          <QueryFallback query={query} skeleton={<PostSkeleton />} />
        )}
      </ScreenContent>
    );
  }

  return (
    <Screen>
      <TopBar title={t("community.post.title")} />
      {!shouldLeave && renderBody()}
    </Screen>
  );
}
