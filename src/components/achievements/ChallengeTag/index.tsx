import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { AppPressable, Tag } from "@/components/ui";
import { useLanguage } from "@/hooks/ui/useLanguage";
import { useGetChallengeQuery } from "@/store/achievements/challengesApi";
import { getLocalizedField } from "@gharsa/domain";

import { styles } from "./styles";

interface ChallengeTagProps {
  challengeId: string;
}

/** Links a post to its challenge. */
export function ChallengeTag({ challengeId }: ChallengeTagProps): ReactNode {
  const navigation = useNavigation();
  const language = useLanguage();
  // The posts of a feed share one read of their challenge.
  const { currentData: challenge } = useGetChallengeQuery(challengeId, {
    refetchOnMountOrArgChange: false,
  });
  if (!challenge) return null;

  return (
    <AppPressable
      role="link"
      onPress={() => navigation.navigate("ChallengeDetail", { challengeId })}
      style={styles.link}
    >
      <Tag
        tone="warning"
        size="large"
        icon="ribbon"
        label={getLocalizedField(challenge, "title", language)}
      />
    </AppPressable>
  );
}
