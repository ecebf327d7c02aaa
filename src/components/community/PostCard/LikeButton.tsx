import * as Haptics from "expo-haptics";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from "react-native-reanimated";

import { AppPressable, AppText, Icon } from "@/components/ui";
import type { FeedPost } from "@/helpers/community/types";
import { useToastAction } from "@/hooks/community/useToastAction";
import { useAppDispatch } from "@/hooks/useAppStore";
import { setLike } from "@/store/community/postThunks";

import { styles } from "./styles";

const PEAK_SCALE = 1.3;
const GROW_DURATION_MS = 110;

/** In a list, key it by the post: it ignores taps while its request runs. */
export function LikeButton({ post }: { post: FeedPost }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));
  const { id, isLiked } = post;
  // A post read just after a like can precede the trigger that counts it.
  const likeCount = Math.max(post.likeCount, isLiked ? 1 : 0);

  const { runAction } = useToastAction(() => {
    if (!isLiked) {
      void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
      scale.set(
        withSequence(
          withTiming(PEAK_SCALE, { duration: GROW_DURATION_MS }),
          withSpring(1)
        )
      );
    }
    return dispatch(setLike(id, !isLiked));
  }, t("community.post.likeRefused"));

  return (
    <AppPressable
      role="checkbox"
      aria-checked={isLiked}
      aria-label={t("community.post.like", { count: likeCount })}
      onPress={() => runAction()}
      style={styles.action}
    >
      <Animated.View style={scaleStyle}>
        <Icon
          name={isLiked ? "heart" : "heart-outline"}
          size={24}
          color={isLiked ? "error" : "text"}
        />
      </Animated.View>
      <AppText variant="label">{likeCount}</AppText>
    </AppPressable>
  );
}
