import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { FollowButton } from "@/components/community/FollowButton";
import { GardenerAvatar } from "@/components/community/GardenerAvatar";
import { AppPressable, AppText, Card, ChipGroup, Tag } from "@/components/ui";
import { getGardenerName } from "@/helpers/community/getGardenerName";
import type { FollowRelation } from "@/helpers/community/types";
import { COMPACT_MAX_FONT_SCALE } from "@/theme";
import type { PublicProfile } from "@gharsa/domain";

import { useStyles } from "./styles";

const AVATAR_SIZE = 72;

function Counter({
  count,
  label,
}: {
  count: number;
  label: string;
}): ReactNode {
  return (
    <>
      <AppText
        variant="heading"
        isCentered
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {count}
      </AppText>
      <AppText
        variant="caption"
        color="textSecondary"
        isCentered
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {label}
      </AppText>
    </>
  );
}

export function ProfileSummary({
  profile,
}: {
  profile: PublicProfile;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();

  function renderFollowCounter(
    relation: FollowRelation,
    count: number
  ): ReactNode {
    return (
      <AppPressable
        onPress={() =>
          navigation.navigate("FollowList", { uid: profile.id, relation })
        }
        style={styles.counter}
      >
        <Counter count={count} label={t(`community.gardener.${relation}`)} />
      </AppPressable>
    );
  }

  return (
    <Card>
      <View style={styles.identity}>
        <GardenerAvatar gardener={profile} size={AVATAR_SIZE} />
        <View style={styles.texts}>
          <AppText role="heading" variant="heading">
            {getGardenerName(t, profile)}
          </AppText>
          <ChipGroup>
            <Tag
              tone="primary"
              icon="star"
              label={t("achievements.points", { count: profile.points })}
            />
            {profile.streakDays > 0 && (
              <Tag
                tone="warning"
                icon="flame"
                label={t("calendar.dayCount", { count: profile.streakDays })}
              />
            )}
          </ChipGroup>
        </View>
      </View>
      <View style={styles.counters}>
        <View accessible style={styles.counter}>
          <Counter
            count={profile.postCount}
            label={t("community.gardener.posts")}
          />
        </View>
        {renderFollowCounter("followers", profile.followerCount)}
        {renderFollowCounter("following", profile.followingCount)}
      </View>
      <FollowButton gardener={profile} size="large" />
    </Card>
  );
}
