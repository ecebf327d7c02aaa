import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View, type ViewStyle } from "react-native";

import { IconButton } from "@/components/ui";
import { getGardenerName } from "@/helpers/community/getGardenerName";
import type { TimeCursor, WithAuthor } from "@/helpers/community/types";
import { SPACING } from "@/theme";

import { GardenerLink } from "../GardenerLink";

import { ContentMenu, type ContentMenuProps } from "./ContentMenu";

const HEADER_STYLE: ViewStyle = {
  flexDirection: "row",
  alignItems: "center",
  paddingVertical: SPACING.sm,
  paddingStart: SPACING.md,
  paddingEnd: SPACING.xs,
};

interface ContentHeaderProps extends Pick<
  ContentMenuProps,
  "target" | "onDelete"
> {
  content: WithAuthor<TimeCursor>;
}

/** The author, the time and the menu of a post or a comment. */
export function ContentHeader({
  content,
  target,
  onDelete,
}: ContentHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { id, author, createdAt } = content;
  // An id, not a flag: the list can recycle this row for other content.
  const [menuContentId, setMenuContentId] = useState<string | null>(null);

  return (
    <View style={HEADER_STYLE}>
      <GardenerLink gardener={author} instant={createdAt} />
      <IconButton
        icon="ellipsis-horizontal"
        variant="plain"
        label={t(`community.${target.type}.options`, {
          name: getGardenerName(t, author),
        })}
        onPress={() => setMenuContentId(id)}
      />
      {menuContentId === id && (
        <ContentMenu
          target={target}
          author={author}
          onDelete={onDelete}
          onClose={() => setMenuContentId(null)}
        />
      )}
    </View>
  );
}
