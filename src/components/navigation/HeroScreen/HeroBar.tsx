import { type PropsWithChildren, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  interpolate,
  type SharedValue,
  useAnimatedReaction,
  useAnimatedStyle,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";

import { AppText } from "@/components/ui";
import { COMPACT_MAX_FONT_SCALE } from "@/theme";

import { TopBar } from "../TopBar";

import { useStyles } from "./styles";

const BAR_FADE_START = -140;
/** The values of `contentOffset` between which the background fades in. */
const BAR_FADE_RANGE = [BAR_FADE_START, -85];
/** The same for `title`, while the content's heading passes under the bar. */
const TITLE_FADE_RANGE = [-60, -30];

interface HeroBarProps extends PropsWithChildren {
  title: string | undefined;
  /** The scroll offset minus the height of the hero. */
  contentOffset: SharedValue<number>;
}

/** Transparent over the hero, and opaque over the content. */
export function HeroBar({
  title,
  contentOffset,
  children,
}: HeroBarProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [hasBackground, setHasBackground] = useState(false);
  const backgroundStyle = useAnimatedStyle(() => ({
    opacity: interpolate(contentOffset.get(), BAR_FADE_RANGE, [0, 1], "clamp"),
  }));
  const titleStyle = useAnimatedStyle(() => ({
    opacity: interpolate(
      contentOffset.get(),
      TITLE_FADE_RANGE,
      [0, 1],
      "clamp"
    ),
  }));

  useAnimatedReaction(
    () => contentOffset.get() > BAR_FADE_START,
    (isVisible, wasVisible) => {
      if (isVisible !== (wasVisible ?? false))
        scheduleOnRN(setHasBackground, isVisible);
    }
  );

  return (
    <View
      style={[
        styles.bar,
        hasBackground && styles.opaqueBar,
        { paddingTop: insets.top },
      ]}
    >
      <Animated.View
        style={[StyleSheet.absoluteFill, styles.barBackground, backgroundStyle]}
      />
      <TopBar
        titleContent={
          <Animated.View aria-hidden style={[styles.barTitle, titleStyle]}>
            <AppText
              variant="subheading"
              numberOfLines={1}
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {title}
            </AppText>
          </Animated.View>
        }
      >
        {children}
      </TopBar>
    </View>
  );
}
