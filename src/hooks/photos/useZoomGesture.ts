import { useEffect } from "react";
import type { ViewStyle } from "react-native";
import { type ComposedGesture, Gesture } from "react-native-gesture-handler";
import {
  type AnimatedStyle,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import {
  IDENTITY_TRANSFORM,
  scaleImage,
  translateImage,
  type ZoomLayout,
} from "@/helpers/photos/zoomTransform";

const DOUBLE_TAP_SCALE = 2.5;
const MAX_TAP_DISTANCE = 24;

export interface ZoomControl {
  /** A change to false zooms out. */
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

interface ZoomGesture {
  gesture: ComposedGesture;
  zoomStyle: AnimatedStyle<ViewStyle>;
}

export function useZoomGesture(
  layout: ZoomLayout,
  { isZoomed, onZoomChange }: ZoomControl
): ZoomGesture {
  const transform = useSharedValue(IDENTITY_TRANSFORM);

  useEffect(() => {
    if (!isZoomed) transform.set(withTiming(IDENTITY_TRANSFORM));
  }, [isZoomed, transform]);

  const pinchGesture = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const focalPoint = { x: focalX, y: focalY };
      transform.set(
        scaleImage(transform.get(), scaleChange, focalPoint, layout)
      );
    })
    .onEnd(() => scheduleOnRN(onZoomChange, transform.get().scale > 1));

  const panGesture = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const delta = { x: changeX, y: changeY };
      transform.set(translateImage(transform.get(), delta, layout));
    });

  const doubleTapGesture = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(({ x, y }) => {
      if (!isZoomed) {
        transform.set(
          withTiming(
            scaleImage(IDENTITY_TRANSFORM, DOUBLE_TAP_SCALE, { x, y }, layout)
          )
        );
      }
      scheduleOnRN(onZoomChange, !isZoomed);
    });

  const zoomStyle = useAnimatedStyle<ViewStyle>(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return {
    gesture: Gesture.Simultaneous(pinchGesture, panGesture, doubleTapGesture),
    zoomStyle,
  };
}
