import { type ReactNode, useEffect } from "react";
import { useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { clamp, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { useLayoutDirection } from "@/hooks/ui/useLayoutDirection";

import { Page } from "./Page";
import { styles } from "./styles";

const SWIPE_ACTIVATION_DISTANCE = 12;
/** A released swipe counts as if it had continued for this long. */
const SWIPE_PROJECTION_SECONDS = 0.25;

interface PagerProps<Item> {
  items: Item[];
  index: number;
  onIndexChange: (index: number) => void;
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
  isSwipeEnabled?: boolean;
}

/**
 * Window-wide pages, of which only the current one and its neighbours are
 * mounted. It uses transforms, because the offsets of a right-to-left
 * `ScrollView` differ between platforms.
 */
export function Pager<Item>({
  items,
  index,
  onIndexChange,
  getKey,
  renderItem,
  isSwipeEnabled = true,
}: PagerProps<Item>): ReactNode {
  const { width } = useWindowDimensions();
  const { isRtl } = useLayoutDirection();
  const position = useSharedValue(index);
  const stride = isRtl ? -width : width;
  const minIndex = Math.max(index - 1, 0);
  const maxIndex = Math.min(index + 1, items.length - 1);

  useEffect(() => {
    position.set(withTiming(index));
  }, [index, position]);

  const swipeGesture = Gesture.Pan()
    .withTestId("pager-swipe")
    .enabled(isSwipeEnabled)
    .maxPointers(1)
    .activeOffsetX([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => {
      position.set(clamp(index - translationX / stride, minIndex, maxIndex));
    })
    .onEnd(({ translationX, velocityX }) => {
      const distance = translationX + velocityX * SWIPE_PROJECTION_SECONDS;
      const nearestIndex = Math.round(index - distance / stride);
      const nextIndex = clamp(nearestIndex, minIndex, maxIndex);
      position.set(withTiming(nextIndex));
      scheduleOnRN(onIndexChange, nextIndex);
    });

  return (
    <GestureDetector gesture={swipeGesture}>
      <View style={styles.pager}>
        {items.slice(minIndex, maxIndex + 1).map((item, offset) => (
          <Page
            key={getKey(item)}
            index={minIndex + offset}
            isCurrent={minIndex + offset === index}
            position={position}
            stride={stride}
          >
            {renderItem(item)}
          </Page>
        ))}
      </View>
    </GestureDetector>
  );
}
