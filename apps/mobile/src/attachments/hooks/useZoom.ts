import { durationMs } from '@quintet/design';
import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 5;
const TOGGLED_SCALE = 2.5;
const MIN_SWIPE_DISTANCE = 60;

/** Pinch, drag and double tap. A drag at the original size is a swipe: 1 is forward, -1 is back. */
export function useZoom(onSwipe: (direction: number) => void) {
  const [isZoomed, setIsZoomed] = useState(false);
  const frame = useSharedValue({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  // The offset is a fraction of the overflow, from -1 to 1, so it holds for any scale.
  const offset = useSharedValue({ x: 0, y: 0 });

  const toggleZoom = () => {
    'worklet';
    const isZoomingIn = scale.get() === 1;
    if (isZoomingIn) offset.set({ x: 0, y: 0 });
    scale.set(withTiming(isZoomingIn ? TOGGLED_SCALE : 1, { duration: durationMs.normal }));
    scheduleOnRN(setIsZoomed, isZoomingIn);
  };

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange }) => {
      'worklet';
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(setIsZoomed, scale.get() > 1);
    },
  });
  const pan = usePanGesture({
    maxPointers: 1,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      const overflow = (scale.get() - 1) / 2;
      if (overflow === 0) return;
      offset.set({
        x: clamp(offset.get().x + changeX / (frame.get().width * overflow), -1, 1),
        y: clamp(offset.get().y + changeY / (frame.get().height * overflow), -1, 1),
      });
    },
    onDeactivate: ({ canceled, translationX }) => {
      'worklet';
      if (!canceled && scale.get() === 1 && Math.abs(translationX) > MIN_SWIPE_DISTANCE)
        scheduleOnRN(onSwipe, -Math.sign(translationX));
    },
  });
  const doubleTap = useTapGesture({ numberOfTaps: 2, maxDistance: 24, onActivate: toggleZoom });

  const zoomStyle = useAnimatedStyle(() => {
    const overflow = (scale.get() - 1) / 2;
    return {
      transform: [
        { translateX: offset.get().x * frame.get().width * overflow },
        { translateY: offset.get().y * frame.get().height * overflow },
        { scale: scale.get() },
      ],
    };
  });

  return {
    gesture: useSimultaneousGestures(pinch, pan, doubleTap),
    isZoomed,
    toggleZoom,
    zoomStyle,
    onLayout: ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
      frame.set({ width: layout.width, height: layout.height }),
  };
}
