import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { FollowButton } from "@/components/community/FollowButton";
import { GardenerAvatar } from "@/components/community/GardenerAvatar";
import { AppPressable, AppText, Card, ChipRow } from "@/components/ui";
import { getGardenerName } from "@/helpers/community/getGardenerName";
import { useBlockedIds } from "@/hooks/community/useRelations";
import { useAppSelector } from "@/hooks/useAppStore";
import { useGetActiveGardenersQuery } from "@/store/community/gardenerApi";
import { selectAccount } from "@/store/profile/profileSlice";

import { styles } from "./styles";

const AVATAR_SIZE = 56;
/** At the default text size. */
const CARD_WIDTH = 148;

export function SuggestedGardeners({
  followedIds,
}: {
  followedIds: string[];
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const width = CARD_WIDTH * useWindowDimensions().fontScale;
  const { uid } = useAppSelector(selectAccount);
  const { data: profiles = [] } = useGetActiveGardenersQuery();
  const { data: blockedIds } = useBlockedIds();
  if (!blockedIds) return null;

  const excludedIds = [uid, ...blockedIds, ...followedIds];
  const suggestions = profiles.filter(({ id }) => !excludedIds.includes(id));
  if (suggestions.length === 0) return null;

  return (
    <View style={styles.suggestions}>
      <AppText role="heading" variant="subheading">
        {t("community.feed.suggestions")}
      </AppText>
      <ChipRow>
        {suggestions.map((profile) => (
          <Card key={profile.id} style={[styles.suggestion, { width }]}>
            <AppPressable
              onPress={() =>
                navigation.navigate("GardenerProfile", { uid: profile.id })
              }
            >
              <View style={styles.avatar}>
                <GardenerAvatar gardener={profile} size={AVATAR_SIZE} />
              </View>
              <AppText variant="label" isCentered numberOfLines={2}>
                {getGardenerName(t, profile)}
              </AppText>
              <AppText variant="caption" color="textSecondary" isCentered>
                {t("community.gardener.postCount", {
                  count: profile.postCount,
                })}
              </AppText>
            </AppPressable>
            <FollowButton gardener={profile} />
          </Card>
        ))}
      </ChipRow>
    </View>
  );
}
