import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  interpolate,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText, PullToRefresh } from "@/components/ui";
import { useBottomInset } from "@/hooks/ui/useBottomInset";
import { COMPACT_MAX_FONT_SCALE, SPACING } from "@/theme";

import { TopBar } from "../TopBar";

import { useStyles } from "./styles";

/** The picture's height below the status bar. */
const HERO_HEIGHT = 250;
/** The scroll offsets between which the top bar's background fades in. */
const BAR_FADE_RANGE = [110, 165];
/** The same for `title`, while the content's heading passes under the bar. */
const TITLE_FADE_RANGE = [190, 220];

interface HeroScreenProps extends PropsWithChildren {
  /** Fills the area from the top of the screen to behind the content's corners. */
  hero: ReactNode;
  /** Repeats the content's heading in the top bar once it has scrolled away. */
  title?: string;
  headerActions?: ReactNode;
  /** The screen's main action, fixed at the bottom. */
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
}

/** A detail screen whose content scrolls up over a large picture. */
export function HeroScreen({
  hero,
  title,
  headerActions,
  footer,
  onRefresh,
  children,
}: HeroScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => {
    scrollOffset.set(event.contentOffset.y);
  });
  const barOpacityStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), BAR_FADE_RANGE, [0, 1], "clamp"),
  }));
  const titleOpacityStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), TITLE_FADE_RANGE, [0, 1], "clamp"),
  }));

  return (
    <View style={styles.screen}>
      <View style={[styles.bar, { paddingTop: insets.top }]}>
        <Animated.View
          style={[
            StyleSheet.absoluteFill,
            styles.barBackground,
            barOpacityStyle,
          ]}
        />
        <TopBar
          titleContent={
            <Animated.View aria-hidden style={titleOpacityStyle}>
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
          {headerActions}
        </TopBar>
      </View>
      <Animated.ScrollView
        onScroll={handleScroll}
        refreshControl={
          onRefresh && (
            <PullToRefresh
              onRefresh={onRefresh}
              progressViewOffset={insets.top}
            />
          )
        }
      >
        <View style={{ height: insets.top + HERO_HEIGHT }}>{hero}</View>
        <View style={styles.content}>{children}</View>
      </Animated.ScrollView>
      {footer && (
        <View
          style={[styles.footer, { paddingBottom: bottomInset + SPACING.md }]}
        >
          {footer}
        </View>
      )}
    </View>
  );
}
