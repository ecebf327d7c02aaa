import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button, StatusView } from "@/components/ui";

interface NoPostsViewProps {
  message: string;
  /** Whether the viewer's own post would fill this feed. */
  canPost: boolean;
}

export function NoPostsView({ message, canPost }: NoPostsViewProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <StatusView
      size="compact"
      artwork="camera"
      title={t("community.feed.emptyTitle")}
      message={message}
    >
      {canPost && (
        <Button
          icon="add"
          label={t("community.feed.sharePhoto")}
          onPress={() => navigation.navigate("NewPost", {})}
        />
      )}
    </StatusView>
  );
}
