import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import Animated, {
  useAnimatedScrollHandler,
  useSharedValue,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { PullToRefresh, ScreenFooter } from "@/components/ui";
import { useIsShortWindow } from "@/hooks/ui/useIsShortWindow";

import { HeroBar } from "./HeroBar";
import { useStyles } from "./styles";

/** The picture's height below the status bar. */
const HERO_HEIGHTS = { regular: 250, short: 170 };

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
  const heroHeight = HERO_HEIGHTS[useIsShortWindow() ? "short" : "regular"];
  const contentOffset = useSharedValue(-heroHeight);
  const handleScroll = useAnimatedScrollHandler((event) => {
    // A screen that another covers can report no size and an offset of 0.
    if (event.layoutMeasurement.height === 0) return;
    contentOffset.set(event.contentOffset.y - heroHeight);
  });

  return (
    <View style={styles.screen}>
      <HeroBar title={title} contentOffset={contentOffset}>
        {headerActions}
      </HeroBar>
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
        <View style={{ height: insets.top + heroHeight }}>{hero}</View>
        <View style={styles.content}>{children}</View>
      </Animated.ScrollView>
      {footer && <ScreenFooter>{footer}</ScreenFooter>}
    </View>
  );
}
