import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  interpolate,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { PullToRefresh } from "@/components/ui";
import { useBottomInset } from "@/hooks/ui/useBottomInset";
import { SPACING } from "@/theme";

import { TopBar } from "../TopBar";

import { useStyles } from "./styles";

/** The picture's height below the status bar. */
const HERO_HEIGHT = 250;
/** The scroll offsets between which the top bar's background fades in. */
const BAR_FADE_RANGE = [110, 165];

interface HeroScreenProps extends PropsWithChildren {
  /** Fills the area from the top of the screen to behind the content's corners. */
  hero: ReactNode;
  headerActions?: ReactNode;
  /** The screen's main action, fixed at the bottom. */
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
}

/** A detail screen whose content scrolls up over a large picture. */
export function HeroScreen({
  hero,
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
        <TopBar>{headerActions}</TopBar>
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
